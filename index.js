// Defines `crypto.getRandomValues`, which Hermes lacks, before any module uses it.
import 'react-native-get-random-values';
import {createNativeAdapters} from './src/platform/native';
import {startApp} from './src/startApp';

startApp(createNativeAdapters());
