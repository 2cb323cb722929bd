import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {createTextSchema} from '../../components/forms/fieldSchemas';
import {FormTextField} from '../../components/forms/FormTextField';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {api} from '../../services/api/api';
import {limits} from '../../services/api/generated/limits';

const displayNameSchema = z.object({displayName: createTextSchema(limits.nameLength)});

/** Follows the first sign-in. Saving confirms the name, which switches the root. */
export function DisplayNameScreen(): ReactElement {
    const {t} = useTranslation(['auth', 'common']);
    const user = useCurrentUser();
    const {control, handleSubmit, setError, formState} = useForm({
        resolver: zodResolver(displayNameSchema),
        defaultValues: {displayName: user.displayName},
    });
    const displayName = useWatch({control, name: 'displayName'});
    const [updateUser, isPending] = useApiMutation(api.endpoints.updateCurrentUser, {
        onError: message => setError('root', {message}),
    });
    const submitForm = handleSubmit(userUpdate => updateUser({userUpdate}));

    return (
        <Screen
            footer={<PrimaryButton title={t('common:actions.continue')} busy={isPending} onPress={submitForm} />}
            footerError={formState.errors.root?.message}>
            <Stack grow gap="xxl" justify="center">
                <Avatar size="xl" person={{id: user.id, displayName: displayName.trim() || user.displayName}} />
                <Stack gap="sm">
                    <AppText role="heading" variant="display">
                        {t('displayName.title')}
                    </AppText>
                    <AppText color="textSecondary">{t('displayName.message')}</AppText>
                </Stack>
                <FormTextField
                    autoFocus
                    selectTextOnFocus
                    control={control}
                    name="displayName"
                    label={t('displayName.label')}
                    hint={t('displayName.hint')}
                    autoComplete="name"
                    autoCapitalize="words"
                    autoCorrect={false}
                    enterKeyHint="done"
                    onSubmitEditing={() => submitForm()}
                />
            </Stack>
        </Screen>
    );
}
