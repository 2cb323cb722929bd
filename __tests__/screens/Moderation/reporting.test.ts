import {setNetworkConnected} from '../../../test/device';
import {pizzeria, priya} from '../../../test/factories';
import {
    fillField,
    overlay,
    pressButton,
    pressControl,
    pressOverlayButton,
    pressTopBarButton,
    visibleScreen,
} from '../../../test/navigation';
import {item, order, renderWithUserContent} from './userContent';

const REPORT_ROUTE = 'POST /groups/:groupId/reports';

async function openMessageReport(text = /Buy my course/) {
    const server = await renderWithUserContent();
    await pressButton(text);
    await pressOverlayButton('Report message');
    return server;
}

async function sendReport() {
    await pressControl('radio', 'Spam or advertising');
    await fillField('Comment (optional)', 'Third time');
    await pressButton('Send report');
}

test.each([
    ['message', 'm1', `/orders/${order.id}/messages`, () => pressButton(/Buy my course/)],
    ['note', item.id, `/orders/${order.id}`, () => pressButton(/Rude note/)],
    ['member', priya.id, `/members/${priya.id}`, () => pressTopBarButton('Report or block')],
    ['restaurant', pizzeria.id, `/restaurants/${pizzeria.id}`, () => pressTopBarButton('More options')],
])('reports a %s from where it is shown', async (targetType, targetId, link, openActions) => {
    const server = await renderWithUserContent(link);
    await openActions();
    await pressOverlayButton(`Report ${targetType}`);
    await sendReport();
    expect(await overlay.findByText(/Your report is with the admins/)).toBeOnTheScreen();
    expect(server.getRequestBodies(REPORT_ROUTE)).toEqual([
        {targetType, targetId, reason: 'spam', comment: 'Third time'},
    ]);
});

test('requires a reason', async () => {
    await openMessageReport();
    await pressButton('Send report');
    expect(await visibleScreen.findByText('Choose what’s wrong.')).toBeOnTheScreen();
});

test('keeps the comment when the report cannot be sent', async () => {
    await setNetworkConnected(await openMessageReport(), false);
    await sendReport();
    expect(await visibleScreen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Third time');
});

test('warns that the only admin reviews a report about themselves', async () => {
    await openMessageReport(/Hurry up/);
    expect(await visibleScreen.findByText('Jonas Weber is the only admin')).toBeOnTheScreen();
});

test('an own message can be copied but not reported', async () => {
    await renderWithUserContent();
    await pressButton(/On my way/);
    await overlay.findByRole('button', {name: 'Copy'});
    expect(overlay.queryByText(/Report|Block/)).toBeNull();
});
