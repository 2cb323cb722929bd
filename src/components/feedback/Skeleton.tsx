import type {ReactElement} from 'react';
import {View, type DimensionValue} from 'react-native';
import type {Radii} from '../../styles/metrics';
import {useAppTheme} from '../../styles/useAppTheme';

interface SkeletonProps {
    width?: DimensionValue;
    height: number;
    radius?: keyof Radii;
}

/**
 * One placeholder shape. A `SkeletonGroup` around it animates it and announces the loading state.
 * RNEUI's Skeleton is not used, because its animation loop keeps running after it unmounts.
 */
export function Skeleton({width = '100%', height, radius = 'xs'}: SkeletonProps): ReactElement {
    const {colors, radii} = useAppTheme();
    return <View style={{width, height, backgroundColor: colors.skeleton, borderRadius: radii[radius]}} />;
}
