import type {ViewStyle} from 'react-native';
import type {AppTheme} from './AppTheme';
import type {Radii} from './metrics';

/** Corners and outline of a tinted surface. Only the retro theme draws the outline. */
export function getTileStyle(theme: AppTheme, radius: keyof Radii): ViewStyle {
    return {borderRadius: theme.radii[radius], borderWidth: theme.borderWidths.tile, borderColor: theme.colors.border};
}
