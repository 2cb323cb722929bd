import {useEffect, useSyncExternalStore} from 'react';
import {Navigation} from 'react-native-navigation';

import {ObservableValue} from '../ObservableValue';

const visibilityByComponentId = new ObservableValue(new Map<string, boolean>());

function setVisibility(componentId: string, isVisible: boolean): void {
    visibilityByComponentId.updateValue(visibility => visibility.set(componentId, isVisible));
}

/** Listens from start-up, because a screen can appear natively before its effects have subscribed to anything. */
export function startVisibilityTracking(): void {
    const events = Navigation.events();
    events.registerComponentDidAppearListener(({componentId}) => setVisibility(componentId, true));
    events.registerComponentDidDisappearListener(({componentId}) => setVisibility(componentId, false));
}

export function useIsComponentVisible(componentId: string, isInitiallyVisible = true): boolean {
    useEffect(
        () => () => {
            visibilityByComponentId.getValue().delete(componentId);
        },
        [componentId],
    );
    return useSyncExternalStore(
        visibilityByComponentId.subscribe,
        () => visibilityByComponentId.getValue().get(componentId) ?? isInitiallyVisible,
    );
}
