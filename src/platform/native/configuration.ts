import Config from 'react-native-config';
import {version} from '../../../app.json';
import type {Configuration} from '../PlatformAdapters';

/** Reads the values that the native build copied from `.env`. */
export function readConfiguration(): Configuration {
    const apiUrl = Config.API_URL?.trim().replace(/\/+$/, '') ?? '';
    if (!/^https?:\/\/\S+$/.test(apiUrl)) {
        throw new Error(`API_URL must be an http or https URL, got "${apiUrl}". Set it in .env and rebuild the app.`);
    }
    return {
        apiUrl,
        appVersion: version,
        supportEmail: Config.SUPPORT_EMAIL?.trim() || null,
        refreshTokenTransport: 'body',
    };
}
