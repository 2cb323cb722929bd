import {createApiPushGateway} from '../../services/notifications/apiPushGateway';
import type {PlatformAdapters} from '../PlatformAdapters';
import {createArchiveWriter} from './archiveWriter';
import {backgroundFetch} from './backgroundFetch';
import {biometrics} from './biometrics';
import {clipboard} from './clipboard';
import {readConfiguration} from './configuration';
import {crashReporter} from './crashReporter';
import {DateTimeInput} from './DateTimeInput';
import {imagePicker} from './imagePicker';
import {notifications} from './notifications';
import {pushTokenSource} from './pushTokenSource';
import {secureStorage} from './secureStorage';
import {sharing} from './sharing';

export function createNativeAdapters(): PlatformAdapters {
    return {
        configuration: readConfiguration(),
        secureStorage,
        sharing,
        clipboard,
        imagePicker,
        DateTimeInput,
        biometrics,
        archiveWriter: createArchiveWriter(),
        crashReporter,
        notifications,
        pushTokenSource,
        backgroundFetch,
        getPushGateway: createApiPushGateway,
    };
}
