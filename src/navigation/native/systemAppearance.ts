import {Appearance} from 'react-native';

import type {AppStore} from '../../store/createAppStore';
import {selectUser} from '../../store/selectors';
import {themes} from '../../styles/themes';
import {subscribeToSelector} from '../subscribeToSelector';

/** Applies the user's theme to what the system draws: pickers, share sheets, text menus and bar materials. */
export function startSystemAppearance(store: AppStore): void {
    subscribeToSelector(
        store,
        state => selectUser(state)?.theme ?? null,
        themeName => Appearance.setColorScheme(themeName ? themes[themeName].colorScheme : 'unspecified'),
    );
}
