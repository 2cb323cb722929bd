import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {AppText} from '../../../components/AppText';
import {IconTile} from '../../../components/IconTile';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {ListItem} from '../../../components/layout/ListItem';
import {Stack} from '../../../components/layout/Stack';
import type {LedgerEntry} from '../../../definitions/api';
import {useFormatDay} from '../../../hooks/useFormatDay';
import {useNavigator} from '../../../hooks/useNavigator';

export function EntryRow({entry, name}: {entry: LedgerEntry; name: string}): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const formatDay = useFormatDay();
    const {kind, order, note, amountCents} = entry;
    const sign = amountCents > 0 ? 'positive' : 'negative';
    const isWriteOff = kind === 'write_off';
    const title = order?.restaurantName ?? t(isWriteOff ? 'entries.writeOff' : 'entries.payment');
    const description = t(kind === 'correction' ? 'entries.correction' : `entries.kinds.${kind}.${sign}`, {name});
    return (
        <ListItem
            leading={
                order ? (
                    <CuisineTile cuisine={order.cuisine} size="sm" />
                ) : (
                    <IconTile icon={isWriteOff ? 'gift' : 'banknote'} />
                )
            }
            {...(note ? {title: description, subtitle: note} : {title, subtitle: description})}
            trailing={
                <Stack gap="none" align="flex-end">
                    <AppText variant="caption" color="textSecondary">
                        {formatDay(entry.createdAt)}
                    </AppText>
                    <Amount signed cents={amountCents} color={order ? sign : 'textPrimary'} />
                </Stack>
            }
            chevron={false}
            onPress={order ? () => navigator.push('MyShare', {orderId: order.id}) : undefined}
        />
    );
}
