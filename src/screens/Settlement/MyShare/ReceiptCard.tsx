import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Amount} from '../../../components/Amount';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {IconLabel} from '../../../components/IconLabel';
import {CuisineTile} from '../../../components/illustrations/CuisineTile';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import type {Order} from '../../../definitions/api';
import {getCorrectedShareCents} from '../../../entities/corrections';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useUserNames} from '../../../hooks/useUserNames';
import {DashedDivider, ReceiptFrame} from './ReceiptFrame';
import {CorrectionLines, FeeLines, ItemLines, type ReceiptProps} from './ReceiptLines';

interface ReceiptCardProps extends ReceiptProps {
    totalLabel: string;
    /** The server's share does not yet include all items, so the fees and the total are left out. */
    isOutdated?: boolean;
}

export function ReceiptCard({order, userId, totalLabel, isOutdated}: ReceiptCardProps): ReactElement {
    const {t} = useTranslation('settlement');
    return (
        <ReceiptFrame>
            <ReceiptHeader order={order} />
            <DashedDivider />
            <ItemLines order={order} userId={userId} />
            {isOutdated ? (
                <IconLabel icon="clock" color="warning" text={t('receipt.outdated')} />
            ) : (
                <>
                    <FeeLines order={order} userId={userId} />
                    <CorrectionLines order={order} userId={userId} />
                    <Row accessible wrap justify="flex-end">
                        <AppText variant="heading" style={styles.totalLabel}>
                            {totalLabel}
                        </AppText>
                        <Amount variant="amountHero" cents={getCorrectedShareCents(order, userId)} />
                    </Row>
                </>
            )}
        </ReceiptFrame>
    );
}

function ReceiptHeader({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatShortDate} = useFormatters();
    const {getName} = useUserNames(order.users);
    const ownId = useCurrentUser().id;
    const isSettled = order.status === 'settled';
    const payerId = order.paidById ?? order.ordererId;
    const date = formatShortDate(order.date);
    const payerKey = `receipt.${isSettled ? 'paid' : 'paying'}.${payerId === ownId ? 'self' : 'member'}` as const;
    return (
        <Row gap="md">
            <CuisineTile cuisine={order.restaurant.cuisine} size="md" />
            <Row grow wrap gap="xs">
                <Stack gap="none" style={styles.title}>
                    <AppText role="heading" variant="heading">
                        {order.restaurant.name}
                    </AppText>
                    <SecondaryContent>{payerId ? t(payerKey, {date, name: getName(payerId)}) : date}</SecondaryContent>
                </Stack>
                {isSettled ? (
                    <Badge tone="positive" icon="check" text={t('receipt.settled')} />
                ) : (
                    <Badge tone="warning" icon="clock" text={t('receipt.estimate')} />
                )}
            </Row>
        </Row>
    );
}

const styles = StyleSheet.create({
    // Sized by its text, so that a long name moves the badge to the next line.
    title: {flexGrow: 1, flexShrink: 1},
    totalLabel: {flexGrow: 1},
});
