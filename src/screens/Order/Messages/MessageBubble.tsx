import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {Touchable} from '../../../components/buttons/Touchable';
import {Row} from '../../../components/layout/Row';
import type {Order, OrderMessage} from '../../../definitions/api';
import {useCopyText} from '../../../hooks/useCopyText';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useFormatters} from '../../../hooks/useFormatters';
import {useModerationActions} from '../../../hooks/useModerationActions';
import {useNavigator} from '../../../hooks/useNavigator';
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
    const {t} = useTranslation();
    const styles = useStyles();
    const navigator = useNavigator();
    const copyText = useCopyText();
    const listModerationActions = useModerationActions();
    const {formatShortDate, formatTime} = useFormatters();
    const {getName, getUser} = useUserNames(order.users);
    const getServerTime = useServerClock();
    const {userId, text, createdAt} = message;
    const isOwn = useCurrentUser().id === userId;
    const date = moment(createdAt).isSame(getServerTime(), 'day') ? [] : [formatShortDate(createdAt)];
    const caption = [getName(userId), ...date, formatTime(createdAt)].join(' · ');

    function showMessageActions(): void {
        navigator.showActions({
            title: caption,
            actions: [
                {label: t('actions.copy'), icon: 'copy', onPress: () => copyText(text)},
                ...listModerationActions({targetType: 'message', targetId: message.id, text, author: getUser(userId)}),
            ],
        });
    }

    return (
        <Row
            align="flex-start"
            justify={isOwn ? 'flex-end' : 'flex-start'}
            style={isContinuation ? styles.continuation : styles.message}>
            {!isOwn && <View style={styles.avatar}>{!isContinuation && <Avatar person={getUser(userId)} />}</View>}
            <Touchable
                onPress={showMessageActions}
                onLongPress={showMessageActions}
                style={[styles.bubble, isOwn && styles.ownBubble]}>
                <AppText variant="caption" color="textSecondary">
                    {caption}
                </AppText>
                <AppText>{text}</AppText>
            </Touchable>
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
