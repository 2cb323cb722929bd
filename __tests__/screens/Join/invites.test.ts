import {Linking} from 'react-native';

import {expectTodayOf} from '../../../test/expectTodayOf';
import {mia} from '../../../test/factories';
import {createJoinServer, inviteUrl} from '../../../test/joinServer';
import {
    fillField,
    followLink,
    overlay,
    pressButton,
    pressOverlayButton,
    pressTopBarButton,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {requestCode} from '../../../test/requestCode';

const REPLACED_URL = 'https://noonish.example/j/ffffffffffffffffffffffff';

describe('an opened link', () => {
    test('survives sign-in with a restart before the code is entered', async () => {
        const app = await renderApp({...createJoinServer({studioStatus: 'active'}), user: null, link: inviteUrl});
        await requestCode();
        await visibleScreen.findByLabelText('Six-digit code');

        await renderApp({...app, user: null});
        await requestCode();
        await visibleScreen.findByLabelText('Six-digit code');
        await fillField('Six-digit code', app.server.authentication.getCode(mia.email) ?? '');
        await pressButton('Join Friday club');

        await expectTodayOf('Friday club');
    });

    test('is shown when it launches the app', async () => {
        const app = await renderApp(createJoinServer({studioStatus: 'active'}));
        jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(inviteUrl);

        await renderApp({...app, user: null});

        expect(await visibleScreen.findByText('You’re invited to Friday club')).toBeOnTheScreen();
    });

    test('can be dismissed without joining', async () => {
        const {server} = await renderApp({...createJoinServer({studioStatus: 'active'}), link: inviteUrl});
        await visibleScreen.findByText('You’re invited to Friday club');

        await pressTopBarButton('Not now');

        await expectTodayOf('Studio Nord');
        expect(server.getRequestBodies('POST /groups/join')).toEqual([]);
    });

    test('opens the group for someone who is already a member', async () => {
        await renderApp({...createJoinServer({studioStatus: 'active', clubStatus: 'active'}), link: inviteUrl});

        await pressButton('Open Friday club');

        await expectTodayOf('Friday club');
    });

    test('that was replaced says so, and leads to Join', async () => {
        await renderApp({...createJoinServer(), link: REPLACED_URL});
        await visibleScreen.findByText('This link no longer works');

        await pressButton('Continue');

        expect(await visibleScreen.findByText('Got an invite link?')).toBeOnTheScreen();
    });

    test('creates a pending request for a removed member', async () => {
        const {server, setClubStatus} = createJoinServer();
        server.setRoute('POST /groups/join', () => setClubStatus('pending'));
        await renderApp({server, link: inviteUrl});

        await pressButton('Join Friday club');

        expect(await visibleScreen.findByText('Pending')).toBeOnTheScreen();
    });

    test('asks before it closes a form with typed text', async () => {
        await renderApp(createJoinServer());
        await pressButton('Create group');
        await fillField('Group name', 'Design');

        await followLink(inviteUrl);
        await pressOverlayButton('Keep editing');

        expect(visibleScreen.getByLabelText('Group name')).toHaveDisplayValue('Design');
    });
});

describe('a pasted link', () => {
    async function pasteText(text: string, {server} = createJoinServer()) {
        const {adapters} = await renderApp({server});
        adapters.clipboard.text = text;
        await pressButton('Paste');
    }

    test('is found inside a longer message', async () => {
        await pasteText(`Hi Mia! Lunch is here (${inviteUrl}). See you at noon`);
        await visibleScreen.findByText('Invite to Friday club');

        await pressButton('Join Friday club');

        await expectTodayOf('Friday club');
    });

    test.each([
        [REPLACED_URL, 'This invite link no longer works. Ask for a new one.'],
        ['See you at noon', 'There’s no complete invite link in this text.'],
    ])('%s is refused with the reason', async (text, expectedError) => {
        await pasteText(text);

        expect(await visibleScreen.findByText(expectedError)).toBeOnTheScreen();
    });

    test('opens the pending request of a removed member', async () => {
        const joinServer = createJoinServer();
        joinServer.server.setRoute('POST /groups/join', () => joinServer.setClubStatus('pending'));
        await pasteText(inviteUrl, joinServer);

        await pressButton('Join Friday club');

        expect(await visibleScreen.findByText('Request sent')).toBeOnTheScreen();
    });

    test('is asked for when the clipboard is empty', async () => {
        await pasteText('');

        expect(await overlay.findByText(/Nothing to paste/)).toBeOnTheScreen();
    });
});
