import type {ReactElement} from 'react';
import {softColors, type Tone} from '../styles/colors';
import {useAppTheme} from '../styles/useAppTheme';
import {Icon, type IconName} from './Icon';
import {Tile} from './Tile';

interface IconTileProps {
    icon: IconName;
    tone?: Tone;
    /** A colour value from the theme, in place of the tone's background. */
    tint?: string;
}

export function IconTile({icon, tone = 'neutral', tint}: IconTileProps): ReactElement {
    const {colors, sizes} = useAppTheme();
    const {background, foreground} = softColors[tone];
    return (
        <Tile size={sizes.cuisineTile.sm} radius="md" tint={tint ?? colors[background]}>
            <Icon name={icon} color={tone === 'neutral' ? 'textPrimary' : foreground} />
        </Tile>
    );
}
