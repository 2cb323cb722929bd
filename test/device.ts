/** Events of the device, sent through the mocks of netinfo and AppState to the app that was started last. */
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import type {InMemoryServer} from './server/InMemoryServer';

export const POLL_INTERVAL_MS = 4000;
export const LATENCY_MS = 1000;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

export function resetDevice(): void {
    appStateListeners.clear();
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
        appStateListeners.add(listener);
        return {remove: () => appStateListeners.delete(listener)};
    });
}

export async function setAppState(status: AppStateStatus): Promise<void> {
    AppState.currentState = status;
    await act(async () => appStateListeners.forEach(listener => listener(status)));
}

export async function setNetworkConnected(server: InMemoryServer, isConnected: boolean): Promise<void> {
    server.isReachable = isConnected;
    const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
    await act(async () => listener?.({isConnected} as NetInfoState));
}

/** Delays each further response by `LATENCY_MS`. */
export function addLatency(server: InMemoryServer): void {
    jest.mocked(fetch).mockImplementation(async (...request) => {
        const response = await server.fetch(...request);
        await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
        return response;
    });
}

/** Runs the timers of the next `durationMs`: polling, retries and countdowns. The server's clock is not changed. */
export async function advanceTimers(durationMs: number): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
