import type {ReactElement} from 'react';
import {makeStyles} from '../../styles/makeStyles';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {ButtonBase, type CommonButtonProps} from './ButtonBase';
import {getButtonColors} from './getButtonColors';
import {startPressCooldown, useIsPressCooldownActive} from './pressCooldown';

export interface ButtonProps extends CommonButtonProps {
    title: string;
    /** Accessible name, for a title that is ambiguous without its row. */
    label?: string;
    icon?: IconName;
    /** A formatted amount at the trailing edge. */
    amount?: string;
    /** Truncates a title that contains user input. The accessible name stays complete. */
    numberOfLines?: number;
}

interface LabeledButtonProps extends ButtonProps {
    size: 'regular' | 'compact' | 'text';
}

export function LabeledButton(props: LabeledButtonProps): ReactElement {
    const {title, label, icon, amount, numberOfLines, size, ...buttonProps} = props;
    const styles = useStyles();
    const {foreground} = getButtonColors(buttonProps);
    const textVariant = size === 'regular' ? 'button' : 'label';
    const isCooldownActive = useIsPressCooldownActive();

    function handlePress(): void {
        startPressCooldown();
        buttonProps.onPress();
    }

    return (
        <ButtonBase
            {...buttonProps}
            onPress={handlePress}
            ignoresTouches={isCooldownActive}
            label={label ?? (amount ? `${title} ${amount}` : title)}
            radius={size === 'regular' ? 'lg' : 'md'}
            contentStyle={[styles[size], size === 'compact' && icon && styles.compactWithIcon]}>
            {icon && <Icon name={icon} color={foreground} size={size === 'text' ? 'sm' : 'md'} />}
            <AppText
                variant={textVariant}
                color={foreground}
                align={amount ? 'left' : 'center'}
                numberOfLines={numberOfLines}
                style={styles.title}>
                {title}
            </AppText>
            {amount ? (
                <AppText variant={textVariant} color={foreground} style={styles.amount}>
                    {amount}
                </AppText>
            ) : null}
        </ButtonBase>
    );
}

const useStyles = makeStyles(({sizes, spacing}) => ({
    regular: {minHeight: sizes.button, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm},
    compact: {minHeight: sizes.buttonCompact, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
    compactWithIcon: {paddingHorizontal: spacing.md},
    text: {minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs},
    // Lets a browser break a word that is wider than the button.
    title: {minWidth: 0},
    amount: {marginLeft: 'auto', flexShrink: 0, fontVariant: ['tabular-nums']},
}));
