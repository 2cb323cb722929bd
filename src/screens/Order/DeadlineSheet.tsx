import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../components/buttons/PrimaryButton';
import {DeadlineField} from '../../components/forms/DeadlineField';
import {BottomSheet} from '../../components/overlays/BottomSheet';
import type {Order} from '../../definitions/api';
import type {ScreenParams} from '../../definitions/screenParams';
import {getDeadlineAfter} from '../../entities/deadline';
import {useHasPassed} from '../../hooks/useDeadline';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormMutation} from '../../hooks/useFormMutation';
import {useNavigator} from '../../hooks/useNavigator';
import {useOrderStatus} from '../../hooks/useOrderStatus';
import {useServerClock} from '../../hooks/useServerClock';
import {api} from '../../services/api/api';
import {OrderSheet} from './OrderSheet';

const DEFAULT_EXTENSION_MINUTES = 10;
const DEFAULT_REOPEN_MINUTES = 15;

/** Extends a collecting order, or reopens a locked one. */
export function DeadlineSheet({orderId}: ScreenParams['OrderDeadline']): ReactElement {
    return <OrderSheet orderId={orderId}>{order => <DeadlineForm order={order} />}</OrderSheet>;
}

function DeadlineForm({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('order');
    const {formatTime} = useFormatters();
    const navigator = useNavigator();
    const getServerTime = useServerClock();
    const isCollecting = useOrderStatus(order) === 'collecting';
    const [deadline, setDeadline] = useState(() =>
        isCollecting
            ? getDeadlineAfter(order.deadline, DEFAULT_EXTENSION_MINUTES)
            : getDeadlineAfter(getServerTime(), DEFAULT_REOPEN_MINUTES),
    );
    const hasPassed = useHasPassed(deadline);
    const [setStatus, isSaving, error] = useFormMutation(api.endpoints.setOrderStatus);

    // One request serves both cases, so it also succeeds if the order locks while the sheet is open.
    async function saveDeadline(): Promise<void> {
        if (await setStatus({orderId: order.id, orderStatusInput: {status: 'collecting', deadline}})) {
            navigator.close();
        }
    }

    const saveTitle = t(isCollecting ? 'deadline.extendAction' : 'deadline.reopenAction', {time: formatTime(deadline)});
    return (
        <BottomSheet
            title={t(isCollecting ? 'commands.extend' : 'commands.reopen')}
            onClose={navigator.requestClose}
            footerHint={isCollecting ? undefined : t('deadline.reopenHint')}
            footerError={error}
            footer={<PrimaryButton title={saveTitle} busy={isSaving} disabled={hasPassed} onPress={saveDeadline} />}>
            <DeadlineField
                label={t('deadline.label')}
                value={deadline}
                onChange={setDeadline}
                currentDeadline={isCollecting ? order.deadline : undefined}
            />
        </BottomSheet>
    );
}
