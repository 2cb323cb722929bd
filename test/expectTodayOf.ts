import {waitFor} from '@testing-library/react-native';

import {topBar} from './navigation';

export async function expectTodayOf(groupName: string): Promise<void> {
    await waitFor(() => {
        expect(topBar.getByRole('button', {name: 'Switch group'})).toBeOnTheScreen();
        expect(topBar.getByText(groupName)).toBeOnTheScreen();
    });
}
