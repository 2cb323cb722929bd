import type {ReactElement} from 'react';
import {useAppTheme} from '../styles/useAppTheme';
import {AppText} from './AppText';
import {Tile} from './Tile';

interface QuantityTileProps {
    quantity: number;
}

export function QuantityTile({quantity}: QuantityTileProps): ReactElement {
    const {sizes} = useAppTheme();
    return (
        <Tile size={sizes.avatar.md} radius="sm">
            <AppText variant="label">{`${quantity}×`}</AppText>
        </Tile>
    );
}
