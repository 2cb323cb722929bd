import {Lucide, type LucideIconName} from '@react-native-vector-icons/lucide/static';
import type {ReactElement} from 'react';
import type {ColorName} from '../styles/colors';
import {useAppTheme} from '../styles/useAppTheme';

export type IconName = LucideIconName;

interface IconProps {
    name: IconName;
    size?: 'sm' | 'md' | 'lg';
    color?: ColorName;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({name, size = 'md', color = 'textPrimary'}: IconProps): ReactElement {
    const {colors, sizes} = useAppTheme();
    return <Lucide aria-hidden name={name} size={sizes.icon[size]} color={colors[color]} />;
}
