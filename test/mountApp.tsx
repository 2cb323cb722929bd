import {configure, renderAsync, screen, waitFor} from '@testing-library/react-native';
import {ApplicationMock} from 'react-native-navigation/Mock';

import {i18n} from '../src/locales';
import {closeDialog, closeSnackbar} from '../src/navigation/overlays';
import type {PlatformAdapters} from '../src/platform/PlatformAdapters';
import {startApp} from '../src/startApp';
import type {AppStore} from '../src/store/createAppStore';
import {PHONE_WIDTH, setWindowWidth} from './navigation';

// A screen's modules are loaded while a query waits for it.
configure({asyncUtilTimeout: 10_000});

/** Starts the phone app on react-native-navigation's mock, and waits until the launch screen has gone. */
export async function mountApp(adapters: PlatformAdapters, windowWidth = PHONE_WIDTH): Promise<AppStore> {
    closeDialog(false);
    closeSnackbar();
    setWindowWidth(windowWidth);
    const store = startApp(adapters);
    await renderAsync(<ApplicationMock entryPoint={() => {}} />);
    await waitFor(() => expect(screen.queryByLabelText(i18n.t('navigation:loading'))).toBeNull());
    return store;
}
