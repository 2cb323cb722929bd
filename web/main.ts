import {createBrowserAdapters} from './adapters';
import {startBrowserApp} from './startBrowserApp';

startBrowserApp(createBrowserAdapters());
