import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {TextButton} from '../../components/buttons/TextButton';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import type {ScreenParams} from '../../definitions/screenParams';
import {useFormMutation} from '../../hooks/useFormMutation';
import {useNavigator} from '../../hooks/useNavigator';
import {api} from '../../services/api/api';

export function PickupTimeSheet({orderId, pickupTime}: ScreenParams['OrderPickupTime']): ReactElement {
    const {t} = useTranslation(['order', 'common']);
    const navigator = useNavigator();
    const [time, setTime] = useState(pickupTime);
    const [updateOrder, isSaving, error] = useFormMutation(api.endpoints.updateOrder);

    async function saveTime(newTime: string | null): Promise<void> {
        if (await updateOrder({orderId, orderUpdate: {pickupTime: newTime}})) {
            navigator.close();
        }
    }

    return (
        <BottomSheet
            title={t('pickupTime.label')}
            onClose={navigator.requestClose}
            footerError={error}
            footer={<PrimaryButton title={t('common:actions.save')} busy={isSaving} onPress={() => saveTime(time)} />}>
            <DateTimeField
                mode="time"
                compact={false}
                label={t('pickupTime.question')}
                hint={t('pickupTime.hint')}
                value={time}
                onChange={setTime}
            />
            {pickupTime ? <TextButton title={t('pickupTime.clear')} onPress={() => saveTime(null)} /> : null}
        </BottomSheet>
    );
}
