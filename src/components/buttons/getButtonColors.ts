import {softColors, solidColors, type ColorName, type Tone} from '../../styles/colors';

export interface ButtonAppearance {
    tone?: Tone;
    /** `surface` is for buttons on a tinted card; `plain` has no fill. */
    variant?: 'solid' | 'soft' | 'surface' | 'plain';
    disabled?: boolean;
}

interface ButtonColors {
    background?: ColorName;
    foreground: ColorName;
}

export function getButtonColors(
    {tone = 'neutral', variant = 'soft', disabled}: ButtonAppearance,
    isPressed: boolean = false,
): ButtonColors {
    if (disabled) {
        return variant === 'plain' ? {foreground: 'borderStrong'} : {background: 'disabled', foreground: 'onDisabled'};
    }
    const foreground = tone === 'neutral' ? 'textPrimary' : softColors[tone].foreground;
    switch (variant) {
        case 'solid':
            return isPressed && tone === 'accent'
                ? {...solidColors.accent, background: 'accentPressed'}
                : solidColors[tone];
        case 'soft':
            return {background: softColors[tone].background, foreground};
        case 'surface':
            return {background: 'surface', foreground};
        case 'plain':
            return {foreground};
    }
}
