import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';
import type {ColorName} from '../styles/colors';
import {makeStyles} from '../styles/makeStyles';
import type {TextVariant} from '../styles/typography';
import {useAppTheme} from '../styles/useAppTheme';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
}

export function AppText({
    variant = 'body',
    color = 'textPrimary',
    align,
    style,
    ...textProps
}: AppTextProps): ReactElement {
    const {colors} = useAppTheme();
    const styles = useStyles();
    return (
        <Text
            // Unlike View, the native Text ignores `aria-live`.
            accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
            {...textProps}
            style={[styles[variant], styles.text, {color: colors[color], textAlign: align}, style]}
        />
    );
}

const useStyles = makeStyles(theme => ({...theme.typography, text: {flexShrink: 1}}));
