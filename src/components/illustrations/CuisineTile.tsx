import {memo, type ReactElement} from 'react';
import type {Cuisine} from '../../definitions/api';
import {useAppTheme} from '../../styles/useAppTheme';
import {Tile} from '../Tile';
import {Illustration} from './Illustration';

interface CuisineTileProps {
    cuisine: Cuisine;
    size?: 'sm' | 'md' | 'lg';
}

function CuisineTileContent({cuisine, size = 'md'}: CuisineTileProps): ReactElement {
    const {cuisineTints, sizes, spacing} = useAppTheme();
    const tileSize = sizes.cuisineTile[size];
    return (
        <Tile size={tileSize} radius={size === 'sm' ? 'md' : 'lg'} tint={cuisineTints[cuisine]}>
            <Illustration name={cuisine} width={tileSize - 2 * spacing.xs} />
        </Tile>
    );
}

export const CuisineTile = memo(CuisineTileContent);
