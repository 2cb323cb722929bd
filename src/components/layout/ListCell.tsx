import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {useLatestRef} from '../../hooks/useLatestRef';

/**
 * The container of a FlashList row. In a browser, a layout event can reach the handler of an earlier render, whose
 * row index FlashList rejects with an exception if the list has shrunk since.
 */
export function ListCell({onLayout, ...viewProps}: ViewProps): ReactElement {
    const onLayoutRef = useLatestRef(onLayout);
    return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}
