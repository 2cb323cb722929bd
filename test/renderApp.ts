import {mountApp} from './mountApp';
import {followLink} from './navigation';
import {type StartOptions, startStore} from './startStore';

interface RenderAppOptions extends StartOptions {
    /** A path to open after start-up, such as `/orders/ID`. */
    link?: string;
    windowWidth?: number;
}

/** Starts the phone app against the in-memory server, signed in as Mia unless `user` says otherwise. */
export async function renderApp({link, windowWidth, ...options}: RenderAppOptions = {}) {
    const app = await startStore(options, adapters => mountApp(adapters, windowWidth));
    if (link) {
        await followLink(link);
    }
    return app;
}
