import {createFakeAdapters} from './fakeAdapters';
import {mountApp} from './mountApp';
import {followLink} from './navigation';

interface RenderAppOptions {
    /** A path to open after start-up, such as `/orders/ID`. */
    link?: string;
    windowWidth?: number;
}

export async function renderApp({link, windowWidth}: RenderAppOptions = {}) {
    const adapters = createFakeAdapters();
    const store = await mountApp(adapters, windowWidth);
    if (link) {
        await followLink(link);
    }
    return {adapters, store};
}
