import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/Amount';
import {Avatar} from '../../components/Avatar';
import {ListItem} from '../../components/layout/ListItem';
import {Stack} from '../../components/layout/Stack';
import type {Share} from '../../definitions/api';
import {useFormatters} from '../../hooks/useFormatters';
import type {UserNames} from '../../hooks/useUserNames';

interface ShareRowProps {
    userId: string;
    names: UserNames;
    /** Undefined for a member without an arrived item. */
    share?: Share;
    correctionsCents?: number;
    /** A caption above the amount. */
    status?: ReactNode;
    onPress?: () => void;
}

/** A member's total, with the sum that it comes from. */
export function ShareRow({userId, names, share, correctionsCents = 0, status, onPress}: ShareRowProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const {itemsCents = 0, feesCents = 0, differenceCents = 0, totalCents = 0} = share ?? {};
    const addends = [feesCents, differenceCents, correctionsCents]
        .filter(cents => cents !== 0)
        .map(cents => `${cents < 0 ? '-' : '+'} ${formatAmount(Math.abs(cents))}`);
    const sum = addends.length > 0 ? [formatAmount(itemsCents), ...addends].join('\u00a0') : undefined;
    return (
        <ListItem
            leading={<Avatar person={names.getUser(userId)} size="md" />}
            title={names.getName(userId)}
            subtitle={share ? sum : (sum ?? t('shares.nothingArrived'))}
            trailing={
                <Stack gap="none" align="flex-end">
                    {status}
                    <Amount cents={totalCents + correctionsCents} />
                </Stack>
            }
            onPress={onPress}
        />
    );
}
