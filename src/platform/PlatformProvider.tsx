import {createContext, type ReactElement, type ReactNode} from 'react';
import type {PlatformAdapters} from './PlatformAdapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

interface PlatformProviderProps {
    adapters: PlatformAdapters;
    children: ReactNode;
}

export function PlatformProvider({adapters, children}: PlatformProviderProps): ReactElement {
    return <PlatformContext value={adapters}>{children}</PlatformContext>;
}
