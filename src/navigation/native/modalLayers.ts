import {useEffect, useSyncExternalStore} from 'react';

import {ObservableValue} from '../ObservableValue';

/** The component ids of the open sheets and dialogs, from bottom to top. */
const modalLayerIds = new ObservableValue<string[]>([]);

/** Confines screen readers to a transparent component. The native side lets them reach the screens behind it. */
export function useModalLayer(componentId: string, isEnabled = true): void {
    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        modalLayerIds.updateValue(ids => [...ids, componentId]);
        return () => modalLayerIds.updateValue(ids => ids.filter(id => id !== componentId));
    }, [componentId, isEnabled]);
}

export function useIsBehindModalLayer(componentId: string): boolean {
    const topLayerId = useSyncExternalStore(modalLayerIds.subscribe, () => modalLayerIds.getValue().at(-1));
    return topLayerId !== undefined && topLayerId !== componentId;
}
