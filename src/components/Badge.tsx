import {Badge as ElementsBadge} from '@rneui/themed';
import type {ReactElement} from 'react';
import {softColors, type Tone} from '../styles/colors';
import {getTileStyle} from '../styles/getTileStyle';
import {makeStyles} from '../styles/makeStyles';
import {useSoftBackground} from '../styles/useSoftBackground';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconLabel} from './IconLabel';

interface BadgeProps {
    text: string;
    tone?: Tone;
    icon?: IconName;
}

export function Badge({text, tone = 'neutral', icon}: BadgeProps): ReactElement {
    const styles = useStyles();
    const background = useSoftBackground(tone);
    const {foreground} = softColors[tone];
    const content = icon ? (
        <IconLabel icon={icon} text={text} variant="caption" color={foreground} />
    ) : (
        <AppText variant="caption" color={foreground}>
            {text}
        </AppText>
    );
    return <ElementsBadge value={content} badgeStyle={[styles.badge, background]} />;
}

const useStyles = makeStyles(theme => ({
    badge: {
        ...getTileStyle(theme, 'pill'),
        alignSelf: 'flex-start',
        height: 'auto',
        minHeight: theme.sizes.badge,
        paddingHorizontal: theme.spacing.sm,
    },
}));
