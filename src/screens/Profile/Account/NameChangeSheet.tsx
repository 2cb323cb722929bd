import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DisplayNameField} from '../../../components/auth/DisplayNameField';
import {useDisplayNameForm} from '../../../components/auth/useDisplayNameForm';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useNavigator} from '../../../hooks/useNavigator';

export function NameChangeSheet(): ReactElement {
    const {t} = useTranslation(['profile', 'common']);
    const navigator = useNavigator();
    const {control, formState, submitForm} = useDisplayNameForm(navigator.close);
    useDiscardConfirmation(formState.isDirty);
    return (
        <BottomSheet
            title={t('name.title')}
            onClose={navigator.requestClose}
            footer={
                <PrimaryButton title={t('common:actions.save')} busy={formState.isSubmitting} onPress={submitForm} />
            }
            footerError={formState.errors.root?.message}>
            <DisplayNameField control={control} submitForm={submitForm} hint={t('name.hint')} />
        </BottomSheet>
    );
}
