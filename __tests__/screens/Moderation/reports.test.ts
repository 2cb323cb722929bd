import type {Report, ResolutionInput} from '../../../src/definitions/api';
import {jonas, priya} from '../../../test/factories';
import {
    followLink,
    overlay,
    press,
    pressButton,
    pressOverlayButton,
    pressTopBarButton,
    visibleScreen,
} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import type {RouteRequest} from '../../../test/server/routing';

const RESOLUTION_ROUTE = 'PUT /reports/:reportId/resolution';
const REPORT: Report = {
    id: 'r1',
    targetType: 'message',
    targetId: 'm1',
    reportedText: 'Buy my course',
    reportedUser: priya,
    reason: 'spam',
    comment: 'Third time',
    createdAt: '2027-01-12T09:00:00Z',
    resolution: null,
    allowedResolutions: ['dismissed', 'content_removed', 'member_removed'],
};

async function renderAsAdmin(initialReports: Report[], link = '/reports') {
    const server = new InMemoryServer();
    let reports = initialReports;
    server.setRoute('GET /groups/:groupId/reports', () => reports);
    server.setRoute(RESOLUTION_ROUTE, ({body}: RouteRequest<ResolutionInput>) => {
        reports = [{...REPORT, ...body, allowedResolutions: []}];
    });
    await renderApp({server, user: jonas, link});
    return server;
}

test('Group settings count the open reports and lead to them', async () => {
    await renderAsAdmin([REPORT, {...REPORT, id: 'r2', resolution: 'dismissed'}], '/today');
    await pressTopBarButton('Group settings');
    await press(await visibleScreen.findByText('1 open'));
    expect(await visibleScreen.findByText('To review')).toBeOnTheScreen();
});

test('shows the reason, the author, the text and the comment', async () => {
    await renderAsAdmin([REPORT]);
    for (const text of ['Spam or advertising', 'Message from Priya Nair', 'Buy my course', 'Third time']) {
        expect(await visibleScreen.findByText(text)).toBeOnTheScreen();
    }
});

test('dismissing takes one tap', async () => {
    await renderAsAdmin([REPORT]);
    await pressButton('Dismiss');
    expect(await visibleScreen.findByText('Dismissed')).toBeOnTheScreen();
});

test.each([
    ['Remove message', 'Content removed'],
    ['Remove member', 'Member removed'],
])('"%s" asks first', async (name, expectedResult) => {
    const server = await renderAsAdmin([REPORT]);
    await pressButton(name);
    expect(server.getRequestBodies(RESOLUTION_ROUTE)).toEqual([]);
    await pressOverlayButton(name);
    expect(await visibleScreen.findByText(expectedResult)).toBeOnTheScreen();
});

test('says when another admin has resolved the report', async () => {
    const server = await renderAsAdmin([REPORT]);
    server.setRouteError(RESOLUTION_ROUTE, 409, 'report_resolved');
    await pressButton('Dismiss');
    expect(await overlay.findByText(/Another admin has already/)).toBeOnTheScreen();
});

test('has an empty state', async () => {
    await renderAsAdmin([]);
    expect(await visibleScreen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('offers to try again when loading fails', async () => {
    const server = await renderAsAdmin([], '/today');
    server.setRouteError('GET /groups/:groupId/reports', 500, 'internal_error');
    await followLink('/reports');
    expect(await visibleScreen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('tells a member that reports are for admins', async () => {
    await renderApp({link: '/reports'});
    expect(await visibleScreen.findByText('Reports are for admins')).toBeOnTheScreen();
});
