import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {DisplayNameField} from '../../components/auth/DisplayNameField';
import {useDisplayNameForm} from '../../components/auth/useDisplayNameForm';
import {Avatar} from '../../components/Avatar';
import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useCurrentUser} from '../../hooks/useCurrentUser';

/** Follows the first sign-in. Saving confirms the name, which switches the root. */
export function DisplayNameScreen(): ReactElement {
    const {t} = useTranslation(['auth', 'common']);
    const user = useCurrentUser();
    const {control, formState, submitForm} = useDisplayNameForm();
    const displayName = useWatch({control, name: 'displayName'});

    return (
        <Screen
            footer={
                <PrimaryButton
                    title={t('common:actions.continue')}
                    busy={formState.isSubmitting}
                    onPress={submitForm}
                />
            }
            footerError={formState.errors.root?.message}>
            <Stack grow gap="xxl" justify="center">
                <Avatar size="xl" person={{id: user.id, displayName: displayName.trim() || user.displayName}} />
                <Stack gap="sm">
                    <AppText role="heading" variant="display">
                        {t('displayName.title')}
                    </AppText>
                    <AppText color="textSecondary">{t('displayName.message')}</AppText>
                </Stack>
                <DisplayNameField control={control} submitForm={submitForm} hint={t('displayName.hint')} />
            </Stack>
        </Screen>
    );
}
