import {useContext} from 'react';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import {PlatformContext} from '../platform/PlatformProvider';

export function usePlatform(): PlatformAdapters {
    const adapters = useContext(PlatformContext);
    if (adapters === null) {
        throw new Error('usePlatform requires a PlatformProvider ancestor');
    }
    return adapters;
}
