import {act} from '@testing-library/react-native';
import {Appearance} from 'react-native';

import {changePreferences} from '../../../src/services/account/changePreferences';
import {renderProfile} from './renderProfile';

test.each([
    ['retro', 'light'],
    [null, 'unspecified'],
])('the theme %s sets the system colour scheme to %s', async (theme, colorScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    const {store} = await renderProfile({theme: 'dark'});

    await act(() => store.dispatch(changePreferences({theme})));

    expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
