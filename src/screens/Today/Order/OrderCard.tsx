import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {AvatarStack} from '../../../components/AvatarStack';
import {Touchable} from '../../../components/buttons/Touchable';
import {Countdown} from '../../../components/Countdown';
import {IconLabel} from '../../../components/IconLabel';
import {Illustration} from '../../../components/illustrations/Illustration';
import {Card} from '../../../components/layout/Card';
import {CardSection} from '../../../components/layout/CardSection';
import {Divider} from '../../../components/layout/Divider';
import {Row} from '../../../components/layout/Row';
import {Stack} from '../../../components/layout/Stack';
import {MinimumOrderProgress} from '../../../components/order/MinimumOrderProgress';
import {StatusStepper} from '../../../components/order/StatusStepper';
import type {Order, OrderStatus} from '../../../definitions/api';
import {isUnplaced, listOwnerIds} from '../../../entities/order';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {makeStyles} from '../../../styles/makeStyles';
import {useAppTheme} from '../../../styles/useAppTheme';
import {useOrderHeadline} from './useOrderHeadline';

const ILLUSTRATION_WIDTH = 96;

interface OrderCardProps {
    order: Order;
    status: OrderStatus;
}

export function OrderCard({order, status}: OrderCardProps): ReactElement {
    return (
        <Card padding="none" gap="none">
            <OrderHeader order={order} status={status} />
            {status !== 'cancelled' && <StatusStepper status={status} mode={order.mode} />}
            {isUnplaced(status) && (
                <>
                    <Divider />
                    <MemberSummary order={order} />
                </>
            )}
        </Card>
    );
}

function OrderHeader({order, status}: OrderCardProps): ReactElement {
    const {t} = useTranslation('today');
    const {formatTimeOfDay} = useFormatters();
    const {colors, cuisineTints, sizes} = useAppTheme();
    const styles = useStyles();
    const navigator = useNavigator();
    const isNarrow = useIsNarrowLayout();
    const {title, subtitle} = useOrderHeadline(order, status);
    const {cuisine} = order.restaurant;
    const isAwaitingPickup = order.mode === 'pickup' && (isUnplaced(status) || status === 'ordered');
    const backgroundColor = status === 'cancelled' ? colors.surfaceMuted : cuisineTints[cuisine];
    return (
        <Touchable
            style={[styles.header, {backgroundColor}]}
            onPress={() => navigator.openDetail('Order', {orderId: order.id})}>
            <Stack grow gap="sm" align="flex-start">
                <Stack gap="xxs" style={styles.headline}>
                    <AppText role="heading" variant={isNarrow ? 'heading' : 'title'}>
                        {title}
                    </AppText>
                    <AppText variant="secondary">{subtitle}</AppText>
                </Stack>
                {isAwaitingPickup && order.pickupTime && (
                    <IconLabel
                        icon="footprints"
                        variant="bodyStrong"
                        color="textPrimary"
                        text={t('order.pickupAt', {time: formatTimeOfDay(order.pickupTime)})}
                    />
                )}
                {status === 'collecting' && <Countdown deadline={order.deadline} />}
            </Stack>
            <Illustration name={cuisine} width={isNarrow ? sizes.cuisineTile.md : ILLUSTRATION_WIDTH} />
        </Touchable>
    );
}

function MemberSummary({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('today');
    const {getUser} = useUserNames(order.users);
    const isNarrow = useIsNarrowLayout();
    const members = listOwnerIds(order.items).map(getUser);
    const hasMinimum = order.restaurant.minOrderCents > 0;
    return (
        <CardSection>
            <Row gap="md">
                <AvatarStack people={members} />
                {(!hasMinimum || (members.length === 0 && !isNarrow)) && (
                    <AppText variant="secondary" color="textSecondary">
                        {members.length > 0 ? t('order.memberCount', {count: members.length}) : t('order.noItems')}
                    </AppText>
                )}
                <MinimumOrderProgress order={order} />
            </Row>
        </CardSection>
    );
}

const useStyles = makeStyles(({borderWidths, colors, spacing}) => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.md,
        paddingLeft: spacing.cardPadding,
        paddingRight: spacing.sm,
        borderBottomWidth: borderWidths.tile,
        borderColor: colors.border,
        // The card clips its header, so the keyboard focus ring is drawn inside.
        outlineOffset: -spacing.xs,
    },
    headline: {alignSelf: 'stretch'},
}));
