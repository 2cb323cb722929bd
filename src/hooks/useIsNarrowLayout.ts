import {useWindowDimensions} from 'react-native';

import {sizes} from '../styles/metrics';

const MIN_REGULAR_WIDTH = 350;

/** True if a tab's root screen has little room for its text: on a small phone, or with a large font scale. */
export function useIsNarrowLayout(): boolean {
    const {width, fontScale} = useWindowDimensions();
    return Math.min(width, sizes.tabletPrimaryColumn) / fontScale < MIN_REGULAR_WIDTH;
}
