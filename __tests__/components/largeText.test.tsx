import {act, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {PrimaryButton} from '../../src/components/buttons/PrimaryButton';
import '../../src/locales';
import {AppThemeProvider} from '../../src/styles/AppThemeProvider';

test.each([
    [1, 'PressStart2P-Regular'],
    [2, 'Jersey15-Regular'],
])('at font scale %d, a retro button uses %s', (fontScale, fontFamily) => {
    render(
        <AppThemeProvider themeName="retro">
            <PrimaryButton title="Settle" onPress={jest.fn()} />
        </AppThemeProvider>,
    );

    act(() => Dimensions.set({window: {...Dimensions.get('window'), fontScale}}));

    expect(screen.getByText('Settle')).toHaveStyle({fontFamily});
});
