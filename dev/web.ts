import {createBrowserAdapters} from '../web/adapters';
import {startBrowserApp} from '../web/startBrowserApp';
import {devAdapters} from './devAdapters';

startBrowserApp({...createBrowserAdapters(), ...devAdapters});
