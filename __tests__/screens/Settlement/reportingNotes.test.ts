import {mia, START_TIME} from '../../../test/factories';
import {overlay, pressButton, pressControl, pressOverlayButton, pressTopBarButton} from '../../../test/navigation';
import {openOrderScreen} from './openOrderScreen';

const REPORT_ROUTE = 'POST /groups/:groupId/reports';
const correction = {
    id: 'c1',
    userId: mia.id,
    amountCents: 50,
    note: 'Rude correction',
    itemId: null,
    createdAt: START_TIME,
};
const fields = {
    id: 'o1',
    diffMode: 'explain',
    diffNote: 'Rude explanation',
    receiptTotalCents: 1400,
    corrections: [correction],
};

test.each([
    [fields.diffNote, fields.id],
    [correction.note, correction.id],
])('a member reports the note "%s" from their share', async (text, targetId) => {
    const {server} = await openOrderScreen('share', fields, {user: mia});
    server.setRoute(REPORT_ROUTE, () => undefined);

    await pressTopBarButton('Report note');
    await pressOverlayButton(text);
    await pressControl('radio', 'Spam or advertising');
    await pressButton('Send report');

    await overlay.findByText(/Your report is with the admins/);
    expect(server.getRequestBodies(REPORT_ROUTE)).toMatchObject([{targetType: 'note', targetId}]);
});
