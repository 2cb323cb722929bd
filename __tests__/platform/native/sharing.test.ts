import Share from 'react-native-share';
import {sharing} from '../../../src/platform/native/sharing';
import {setPlatform} from './setPlatform';

jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true, message: ''}))}));

test('shares text', async () => {
    expect(await sharing.shareText('2 × Margherita')).toBe('shared');
    expect(Share.open).toHaveBeenLastCalledWith({message: '2 × Margherita', failOnCancel: false});
});

test('reports a dismissed share sheet as cancelled', async () => {
    jest.mocked(Share.open).mockResolvedValueOnce({success: false, dismissedAction: true, message: ''});
    expect(await sharing.shareText('2 × Margherita')).toBe('cancelled');
});

test.each([
    ['ios', 'payment.png'],
    ['android', 'payment'],
] as const)('shares an image on %s with the filename %s', async (operatingSystem, filename) => {
    setPlatform(operatingSystem);
    await sharing.shareImage({dataUri: 'data:image/png;base64,AAAA', baseName: 'payment'});
    expect(Share.open).toHaveBeenLastCalledWith(
        expect.objectContaining({url: 'data:image/png;base64,AAAA', filename, useInternalStorage: true}),
    );
});
