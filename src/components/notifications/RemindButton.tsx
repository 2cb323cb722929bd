import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {UserSummary} from '../../definitions/api';
import {useFormatters} from '../../hooks/useFormatters';
import {useSendReminders} from '../../hooks/useSendReminders';
import type {PushKind} from '../../platform/PushGateway';
import {CompactButton} from '../buttons/CompactButton';

const MAX_NAME_COUNT = 3;

interface RemindButtonProps {
    recipients: UserSummary[];
    /** `deadline_reminder` asks for items, `order_update` for an arrival check; both need `orderId`. */
    kind: PushKind;
    orderId?: string;
}

export function RemindButton({recipients, kind, orderId}: RemindButtonProps): ReactElement {
    const {t} = useTranslation('notifications');
    const {formatList} = useFormatters();
    const [remindMembers, isPending] = useSendReminders(kind, orderId);
    const names = recipients.flatMap(({displayName}) => displayName ?? []);
    return (
        <CompactButton
            icon="bell"
            title={t('remind.button')}
            label={t('remind.label', {names: formatList(names, MAX_NAME_COUNT)})}
            busy={isPending}
            onPress={() => remindMembers(recipients.map(({id}) => id))}
        />
    );
}
