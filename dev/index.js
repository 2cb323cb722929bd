// Entry point of debug builds for the phone. The polyfill must be the first import.
import 'react-native-get-random-values';
import {createNativeAdapters} from '../src/platform/native';
import {startApp} from '../src/startApp';
import {devAdapters} from './devAdapters';

startApp({...createNativeAdapters(), ...devAdapters});
