import type {Order, User} from '../../../src/definitions/api';
import {mia, priya} from '../../../test/factories';
import {
    overlay,
    press,
    pressButton,
    pressOverlayButton,
    pressTopBarButton,
    topBar,
    visibleScreen,
} from '../../../test/navigation';
import {miaItem, openOrderScreen} from './openOrderScreen';

const RECEIPT_PATH = '/orders/:orderId/receipts/:receiptId';
const receipts = [{id: 'receipt-1'}];

async function openSettle() {
    const app = await openOrderScreen('settle');
    app.server.setRoute('POST /orders/:orderId/receipts', () => app.server.updateOrder(app.order.id, {receipts}));
    return app;
}

async function takePhoto() {
    await pressButton('Add a receipt photo');
    await press(await overlay.findByText('Take a photo'));
}

async function openWithReceipt(user?: User, fields: Partial<Order> = {}) {
    const {server, order} = await openOrderScreen('share', {receipts, ...fields}, {user});
    server.setRoute(`GET ${RECEIPT_PATH}`, () => ({dataUrl: 'data:image/jpeg;base64,AA=='}));
    server.setRoute(`DELETE ${RECEIPT_PATH}`, () => server.updateOrder(order.id, {receipts: []}));
    return server;
}

test('attaches a photo from the camera', async () => {
    await openSettle();

    await takePhoto();

    expect(await visibleScreen.findByText('1 receipt photo')).toBeOnTheScreen();
});

test('offers the library when the camera is denied', async () => {
    const {adapters} = await openSettle();
    const pickImage = jest.spyOn(adapters.imagePicker, 'pickImage').mockResolvedValueOnce({status: 'permissionDenied'});

    await takePhoto();
    await overlay.findByText('No access to the camera');
    await pressOverlayButton('Choose a photo');

    expect(await visibleScreen.findByText('1 receipt photo')).toBeOnTheScreen();
    expect(pickImage.mock.calls).toEqual([['camera'], ['library']]);
});

test('reports a failure of the picker', async () => {
    const {adapters} = await openSettle();
    jest.spyOn(adapters.imagePicker, 'pickImage').mockRejectedValue(new Error('disk full'));

    await takePhoto();

    expect(await overlay.findByText(/We couldn’t get that photo/)).toBeOnTheScreen();
});

test('names the limit instead of taking a sixth photo', async () => {
    await openOrderScreen('settle', {receipts: ['1', '2', '3', '4', '5'].map(id => ({id}))});

    await pressButton('Add a receipt photo');

    expect(await overlay.findByText(/up to 5 photos/)).toBeOnTheScreen();
});

test('shows a member the photo without the orderer’s controls', async () => {
    await openWithReceipt(mia);

    await pressTopBarButton('Receipt photos');

    expect(await visibleScreen.findByRole('button', {name: 'Photo 1'})).toBeOnTheScreen();
    expect(visibleScreen.queryByRole('button', {name: /Remove|Add/})).toBeNull();
});

test('does not offer the photos to a user outside the order', async () => {
    await openWithReceipt(priya, {items: [miaItem]});

    expect(topBar.queryByRole('button', {name: 'Receipt photos'})).toBeNull();
});

test('offers a retry when a photo does not load', async () => {
    (await openWithReceipt(mia)).setRouteError(`GET ${RECEIPT_PATH}`, 500, 'internal_error');

    await pressTopBarButton('Receipt photos');

    expect(await visibleScreen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('removes a photo after a confirmation', async () => {
    await openWithReceipt();
    await pressTopBarButton('Receipt photos');

    await pressButton('Remove');
    await pressOverlayButton('Remove');

    expect(await visibleScreen.findByText('No receipt yet')).toBeOnTheScreen();
});
