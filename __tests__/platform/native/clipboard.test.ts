import Clipboard from '@react-native-clipboard/clipboard';
import {clipboard} from '../../../src/platform/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({getString: jest.fn(), setString: jest.fn()}));

test('writes text to the system clipboard', async () => {
    await clipboard.writeText('DE89370400440532013000');
    expect(Clipboard.setString).toHaveBeenCalledWith('DE89370400440532013000');
});

test('reads text from the system clipboard', async () => {
    jest.mocked(Clipboard.getString).mockResolvedValue('https://lunch.example/j/abc');
    expect(await clipboard.readText()).toBe('https://lunch.example/j/abc');
});
