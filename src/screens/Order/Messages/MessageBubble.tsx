import moment from 'moment';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Row} from '../../../components/layout/Row';
import type {Order, OrderMessage} from '../../../definitions/api';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useServerClock} from '../../../hooks/useServerClock';
import {useUserNames} from '../../../hooks/useUserNames';
import {makeStyles} from '../../../styles/makeStyles';

interface MessageBubbleProps {
    order: Order;
    message: OrderMessage;
    /** The previous message has the same author. */
    isContinuation: boolean;
}

export function MessageBubble({order, message, isContinuation}: MessageBubbleProps): ReactElement {
    const styles = useStyles();
    const {formatShortDate, formatTime} = useFormatters();
    const {getName, getUser} = useUserNames(order.users);
    const getServerTime = useServerClock();
    const {userId, text, createdAt} = message;
    const isOwn = useCurrentUser().id === userId;
    const date = moment(createdAt).isSame(getServerTime(), 'day') ? [] : [formatShortDate(createdAt)];
    return (
        <Row
            align="flex-start"
            justify={isOwn ? 'flex-end' : 'flex-start'}
            style={isContinuation ? styles.continuation : styles.message}>
            {!isOwn && <View style={styles.avatar}>{!isContinuation && <Avatar person={getUser(userId)} />}</View>}
            <View accessible style={[styles.bubble, isOwn && styles.ownBubble]}>
                <AppText variant="caption" color="textSecondary">
                    {[getName(userId), ...date, formatTime(createdAt)].join(' · ')}
                </AppText>
                <AppText selectable>{text}</AppText>
            </View>
        </Row>
    );
}

const useStyles = makeStyles(({borderWidths, colors, radii, sizes, spacing}) => ({
    message: {paddingTop: spacing.md},
    continuation: {paddingTop: spacing.xs},
    avatar: {width: sizes.avatar.md},
    bubble: {
        maxWidth: '80%',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.lg,
        borderWidth: borderWidths.card,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    ownBubble: {borderWidth: borderWidths.tile, backgroundColor: colors.accentSoft},
}));
