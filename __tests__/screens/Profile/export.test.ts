import {waitFor} from '@testing-library/react-native';
import Papa from 'papaparse';

import type {DataExport} from '../../../src/definitions/api';
import {setNetworkConnected} from '../../../test/device';
import {mia} from '../../../test/factories';
import {pressButton, visibleScreen} from '../../../test/navigation';
import {renderProfile} from './renderProfile';

const ORDER = {
    orderId: 'o1',
    date: '2027-01-11',
    groupName: 'Büro/2',
    restaurantName: 'Lucia',
    orderStatus: 'settled',
} as const;
const ITEM = {...ORDER, name: 'Soup', dishNumber: null, quantity: 1, arrivedQuantity: 1, unitPriceCents: 800};
const createdAt = '2027-01-11T12:00:00Z';

async function openExport(fields: Partial<DataExport> = {}) {
    const app = await renderProfile();
    const data: DataExport = {
        profile: mia,
        orderItems: [],
        ledgerEntries: [],
        receipts: [],
        otherRecords: {},
        ...fields,
    };
    app.server.setRoute('GET /me/export', () => data);
    app.server.setRoute('GET /me/export/receipts/r1', () => ({jpegBase64: '/9j/'}));
    await pressButton('Export my data');
    return app;
}

/** Resolves to the contents of the shared files by name. */
async function exportFiles(fields: Partial<DataExport>) {
    const {archives} = (await openExport(fields)).adapters.archiveWriter;
    await pressButton('Create export');
    await waitFor(() => expect(archives).toHaveLength(1));
    return archives[0]?.files ?? {};
}

function parseCsv(text = '') {
    return Papa.parse(text, {header: true, dynamicTyping: true}).data;
}

test('shares a JSON file for each collection, and CSV files for orders and ledger', async () => {
    const files = await exportFiles({otherRecords: {votes: []}});
    expect(Object.keys(files).sort()).toEqual([
        'README.txt',
        'ledger.csv',
        'ledger.json',
        'orders.csv',
        'orders.json',
        'profile.json',
        'receipts.json',
        'votes.json',
    ]);
});

test('includes the receipt photos', async () => {
    const files = await exportFiles({receipts: [{...ORDER, id: 'r1', createdAt}]});
    expect(files['receipt-2027-01-11-r1.jpg']).toBe('/9j/');
});

test('a formula stays text in CSV, also with a line break', async () => {
    const notes = ['=1+1', '=1+1\nand more', '@SUM(A1)', '-onions'];
    const files = await exportFiles({orderItems: notes.map(note => ({...ITEM, note}))});
    expect(parseCsv(files['orders.csv'])).toMatchObject(notes.map(note => ({note: `'${note}`})));
});

test('a quoted name and a negative amount round-trip through CSV', async () => {
    const entry = {groupName: 'Büro/2', counterpartName: 'Rossi, "Gigi"', amountCents: -50};
    const files = await exportFiles({
        ledgerEntries: [{...entry, kind: 'correction', note: null, orderId: null, createdAt}],
    });
    expect(parseCsv(files['ledger.csv'])).toMatchObject([entry]);
});

test('says that it needs a connection', async () => {
    await setNetworkConnected((await openExport()).server, false);
    await pressButton('Create export');
    expect(await visibleScreen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('reports a file that cannot be written', async () => {
    const {adapters} = await openExport();
    jest.spyOn(adapters.archiveWriter, 'shareArchive').mockRejectedValue(new Error('No space left'));
    await pressButton('Create export');
    expect(await visibleScreen.findByText(/Something went wrong/)).toBeOnTheScreen();
});
