import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';

import type {ColorName} from '../../styles/colors';
import {useAppTheme} from '../../styles/useAppTheme';

const STAR_POINTS = '12,2.5 15,8.6 21.7,9.6 16.8,14.3 18,21 12,17.8 6,21 7.2,14.3 2.3,9.6 9,8.6';

interface StarIconProps {
    size: number;
    color: ColorName;
    filled: boolean;
}

/** Drawn as SVG, because the icon font has outlines only. */
export function StarIcon({size, color, filled}: StarIconProps): ReactElement {
    const {colors, isPixelated} = useAppTheme();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 24 24">
                <Polygon
                    points={STAR_POINTS}
                    fill={filled ? colors[color] : 'none'}
                    stroke={colors[color]}
                    strokeWidth={2}
                    strokeLinejoin={isPixelated ? 'miter' : 'round'}
                />
            </Svg>
        </View>
    );
}
