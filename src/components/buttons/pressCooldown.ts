import {useSyncExternalStore} from 'react';

/** Longer than the platforms' double-tap timeout of 300 ms. */
export const PRESS_COOLDOWN_MS = 350;

// Module state, because each native screen is a separate React root.
const listeners = new Set<() => void>();
let timeoutId: ReturnType<typeof setTimeout> | undefined;

/**
 * True shortly after a press on any labeled button. A press often puts another button at the same position, such as
 * the order's next step or the next row's confirmation, which the second tap of a double tap must not reach.
 */
export function useIsPressCooldownActive(): boolean {
    return useSyncExternalStore(addListener, isPressCooldownActive);
}

export function isPressCooldownActive(): boolean {
    return timeoutId !== undefined;
}

export function startPressCooldown(): void {
    replaceTimeout(setTimeout(() => replaceTimeout(undefined), PRESS_COOLDOWN_MS));
}

function replaceTimeout(nextTimeoutId: typeof timeoutId): void {
    if (timeoutId !== undefined) {
        clearTimeout(timeoutId);
    }
    timeoutId = nextTimeoutId;
    listeners.forEach(listener => listener());
}

function addListener(listener: () => void): () => void {
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
            replaceTimeout(undefined);
        }
    };
}
