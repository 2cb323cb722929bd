import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '../../components/AppText';
import {emailInputProps, emailSchema} from '../../components/auth/emailField';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {TextButton} from '../../components/buttons/TextButton';
import {Checkbox} from '../../components/controls/Checkbox';
import {Banner} from '../../components/feedback/Banner';
import {FieldError} from '../../components/forms/FieldError';
import {FormTextField} from '../../components/forms/FormTextField';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useNavigator} from '../../hooks/useNavigator';
import {i18n} from '../../locales';
import {api} from '../../services/api/api';
import {buildCodeRequest} from './buildCodeRequest';
import {SignInHero} from './SignInHero';

const signInSchema = z.object({
    email: emailSchema,
    ageConfirmed: z.boolean().refine(Boolean, {error: () => i18n.t('auth:signIn.ageRequired')}),
});

export function SignInScreen(): ReactElement {
    const {t} = useTranslation(['auth', 'common']);
    const navigator = useNavigator();
    const hasInvite = useAppSelector(state => state.settings.pendingInviteToken !== null);
    const {control, handleSubmit, setError, formState} = useForm({
        resolver: zodResolver(signInSchema),
        defaultValues: {email: '', ageConfirmed: false},
    });
    const [requestCode, isPending] = useApiMutation(api.endpoints.requestSignInCode, {
        onError: (message, code) =>
            code === 'invalid_request'
                ? setError('email', {message: t('email.invalid')})
                : setError('root', {type: code, message}),
    });
    const {root: requestError, ageConfirmed: ageError} = formState.errors;
    const isUnreachable = requestError?.type === 'network_error';

    const openCodeEntry = handleSubmit(({email}) => navigator.push('SignInCode', {email}));
    const submitForm = handleSubmit(async ({email}) => {
        if (!isPending && (await requestCode(buildCodeRequest(email)))) {
            navigator.push('SignInCode', {email});
        }
    });

    const footer = (
        <>
            <PrimaryButton
                title={isUnreachable ? t('common:actions.retry') : t('signIn.submit')}
                busy={isPending}
                onPress={submitForm}
            />
            {requestError?.type === 'rate_limited' && (
                <TextButton title={t('signIn.enterCode')} onPress={openCodeEntry} />
            )}
            {!requestError && (
                <AppText variant="secondary" color="textSecondary" align="center">
                    {t('signIn.reassurance')}
                </AppText>
            )}
        </>
    );
    return (
        <Screen footer={footer} footerError={isUnreachable ? t('signIn.unreachable') : requestError?.message}>
            <SignInHero />
            {hasInvite && <Banner tone="accent" icon="mail-open" message={t('signIn.invited')} />}
            <FormTextField
                {...emailInputProps}
                control={control}
                name="email"
                label={t('email.label')}
                placeholder={t('email.placeholder')}
                onSubmitEditing={() => submitForm()}
            />
            <Stack gap="none">
                <Row wrap justify="space-between">
                    <Controller
                        control={control}
                        name="ageConfirmed"
                        render={({field}) => (
                            <Checkbox label={t('signIn.age')} checked={field.value} onChange={field.onChange} />
                        )}
                    />
                    <TextButton
                        title={t('signIn.privacy')}
                        onPress={() => navigator.push('HelpArticle', {articleId: 'privacy'})}
                    />
                </Row>
                {ageError?.message ? <FieldError message={ageError.message} /> : null}
            </Stack>
        </Screen>
    );
}
