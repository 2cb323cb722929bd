import {waitFor} from '@testing-library/react-native';

import {overlay, press, topBar, visibleScreen} from '../../../test/navigation';

export async function pressButton(name: string | RegExp): Promise<void> {
    await press(await visibleScreen.findByRole('button', {name}));
}

export async function pressOverlayButton(name: string): Promise<void> {
    await press(await overlay.findByRole('button', {name}));
}

export async function expectTodayOf(groupName: string): Promise<void> {
    await waitFor(() => {
        expect(topBar.getByRole('button', {name: 'Switch group'})).toBeOnTheScreen();
        expect(topBar.getByText(groupName)).toBeOnTheScreen();
    });
}
