import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '../../../components/AppText';
import {emailInputProps, emailSchema} from '../../../components/auth/emailField';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {FormTextField} from '../../../components/forms/FormTextField';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {Screen} from '../../../components/layout/Screen';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useNavigator} from '../../../hooks/useNavigator';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';

export function EmailChangeScreen(): ReactElement {
    const {t} = useTranslation(['profile', 'auth']);
    const navigator = useNavigator();
    const user = useCurrentUser();
    const schema = z.object({email: emailSchema.refine(email => email !== user.email, t('email.unchanged'))});
    const {control, handleSubmit, setError, formState} = useForm({
        resolver: zodResolver(schema),
        defaultValues: {email: ''},
    });
    const [requestCode, isPending] = useApiMutation(api.endpoints.requestEmailChangeCode, {
        onError: (message, code) =>
            code === 'invalid_request'
                ? setError('email', {message: t('auth:email.invalid')})
                : setError('root', {message}),
    });
    useTopBar({title: t('email.title')});
    useDiscardConfirmation(formState.isDirty);

    const submitForm = handleSubmit(async codeRequest => {
        if (!isPending && (await requestCode({codeRequest}))) {
            navigator.push('EmailChangeCode', codeRequest);
        }
    });

    return (
        <Screen
            footer={<PrimaryButton title={t('email.submit')} busy={isPending} onPress={submitForm} />}
            footerError={formState.errors.root?.message}>
            <AppText color="textSecondary">{t('email.message')}</AppText>
            <ListCard>
                <ListItem icon="at-sign" overline={t('email.current')} title={user.email} />
            </ListCard>
            <FormTextField
                {...emailInputProps}
                autoFocus
                control={control}
                name="email"
                label={t('email.new')}
                hint={t('email.hint')}
                onSubmitEditing={() => submitForm()}
            />
        </Screen>
    );
}
