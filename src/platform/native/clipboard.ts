import SystemClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../PlatformAdapters';

export const clipboard: Clipboard = {
    readText: () => SystemClipboard.getString(),
    writeText: async text => SystemClipboard.setString(text),
};
