import {Linking} from 'react-native';
import {Navigation} from 'react-native-navigation';

import {openLink} from '../../services/links/openLink';

const DUPLICATE_INTERVAL_MS = 3000;

/** Opens the URL that launched the app, and those that the system delivers while it runs. */
export function startSystemLinks(): void {
    let previous = {url: '', receivedAtMs: 0};

    // On iOS the launch URL arrives twice: from `getInitialURL`, and as an event from RNNAppDelegate.
    function openUrl(url: string | null): void {
        if (url && (url !== previous.url || Date.now() - previous.receivedAtMs > DUPLICATE_INTERVAL_MS)) {
            previous = {url, receivedAtMs: Date.now()};
            openLink(url);
        }
    }

    Linking.addEventListener('url', ({url}) => openUrl(url));
    // On Android `getInitialURL` needs an activity.
    Navigation.events().registerAppLaunchedListener(async () => openUrl(await Linking.getInitialURL()));
}
