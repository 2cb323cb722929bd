import type {ViewStyle} from 'react-native';
import {softColors, type Tone} from './colors';
import {useAppTheme} from './useAppTheme';

export function useSoftBackground(tone: Tone | undefined): ViewStyle | undefined {
    const {colors} = useAppTheme();
    return tone && {backgroundColor: colors[softColors[tone].background]};
}
