import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/Amount';
import {Avatar} from '../../components/Avatar';
import {ListItem} from '../../components/layout/ListItem';
import type {Share} from '../../definitions/api';
import {useFormatters} from '../../hooks/useFormatters';
import type {UserNames} from '../../hooks/useUserNames';

interface ShareRowProps {
    userId: string;
    names: UserNames;
    /** Undefined for a member without an arrived item. */
    share?: Share;
    correctionsCents?: number;
    onPress?: () => void;
}

/** A member's total, with the sum that it comes from. */
export function ShareRow({userId, names, share, correctionsCents = 0, onPress}: ShareRowProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const {itemsCents = 0, feesCents = 0, differenceCents = 0, totalCents = 0} = share ?? {};
    const addends = [feesCents, differenceCents, correctionsCents]
        .filter(cents => cents !== 0)
        .map(cents => `${cents < 0 ? '-' : '+'}\u00a0${formatAmount(Math.abs(cents))}`);
    const sum = addends.length > 0 ? [formatAmount(itemsCents), ...addends].join(' ') : undefined;
    return (
        <ListItem
            leading={<Avatar person={names.getUser(userId)} size="md" />}
            title={names.getName(userId)}
            subtitle={share ? sum : (sum ?? t('shares.nothingArrived'))}
            trailing={<Amount cents={totalCents + correctionsCents} />}
            onPress={onPress}
        />
    );
}
