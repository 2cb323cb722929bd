import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../hooks/useFormatters';
import {makeStyles} from '../styles/makeStyles';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** "59 min". With hours, the large font would leave too little room beside the pill. */
const MAX_LARGE_TEXT_LENGTH = 7;

interface CountdownPillProps {
    minutesLeft: number;
    /** Follows the duration. Defaults to "left". */
    caption?: string;
    large?: boolean;
}

export function CountdownPill({minutesLeft, caption, large}: CountdownPillProps): ReactElement {
    const {t} = useTranslation();
    const styles = useStyles();
    const {formatDuration} = useFormatters();
    const duration = formatDuration(Math.max(0, Math.ceil(minutesLeft)));
    const captionText = caption ?? t('countdown.left');
    return (
        <View
            accessible
            role="timer"
            aria-label={`${duration} ${captionText}`}
            style={[styles.container, large ? styles.large : styles.pill]}>
            {!large && <Icon name="timer" size="sm" color="onInverse" />}
            <AppText
                variant={large && duration.length <= MAX_LARGE_TEXT_LENGTH ? 'amountLarge' : 'amount'}
                color="onInverse">
                {duration}
            </AppText>
            <AppText variant={large ? 'caption' : 'secondary'} color="onInverseSecondary">
                {captionText}
            </AppText>
        </View>
    );
}

const useStyles = makeStyles(({colors, radii, spacing}) => ({
    container: {alignItems: 'center', maxWidth: '100%', backgroundColor: colors.surfaceInverse},
    pill: {
        flexDirection: 'row',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
    },
    large: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.lg},
}));
