import type {ReactElement, ReactNode} from 'react';
import {getTileStyle} from '../styles/getTileStyle';
import type {Radii} from '../styles/metrics';
import {useAppTheme} from '../styles/useAppTheme';
import {Stack} from './layout/Stack';

interface TileProps {
    size: number;
    radius: keyof Radii;
    /** A colour value from the theme. Defaults to the muted surface. */
    tint?: string;
    children: ReactNode;
}

/** A tinted square that centres its content. */
export function Tile({size, radius, tint, children}: TileProps): ReactElement {
    const theme = useAppTheme();
    const box = {minWidth: size, minHeight: size, backgroundColor: tint ?? theme.colors.surfaceMuted};
    return (
        <Stack align="center" justify="center" style={[getTileStyle(theme, radius), box]}>
            {children}
        </Stack>
    );
}
