import Papa from 'papaparse';

import type {DataExport, ExportedLedgerEntry, ExportedOrderItem} from '../../definitions/api';
import type {ArchiveEntry} from '../../platform/PlatformAdapters';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's default pattern misses a value that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const JSON_INDENT = 2;

const ORDER_FIELDS: (keyof ExportedOrderItem)[] = [
    'date',
    'groupName',
    'restaurantName',
    'orderStatus',
    'dishNumber',
    'name',
    'note',
    'quantity',
    'arrivedQuantity',
    'unitPriceCents',
    'orderId',
];
const LEDGER_FIELDS: (keyof ExportedLedgerEntry)[] = [
    'createdAt',
    'groupName',
    'counterpartName',
    'kind',
    'amountCents',
    'note',
    'orderId',
];

function formatCsv(fields: string[], data: object[]): string {
    return BYTE_ORDER_MARK + Papa.unparse({fields, data}, {escapeFormulae: FORMULA_PATTERN});
}

/** One JSON file for each collection, and the two CSV files. No file name contains text from a user. */
export function buildDataEntries({
    profile,
    orderItems,
    ledgerEntries,
    receipts,
    otherRecords,
}: DataExport): ArchiveEntry[] {
    const documents = {profile, orders: orderItems, ledger: ledgerEntries, receipts, ...otherRecords};
    return [
        ...Object.entries(documents).map(([name, document]) => ({
            fileName: `${name}.json`,
            text: JSON.stringify(document, null, JSON_INDENT),
        })),
        {fileName: 'orders.csv', text: formatCsv(ORDER_FIELDS, orderItems)},
        {fileName: 'ledger.csv', text: formatCsv(LEDGER_FIELDS, ledgerEntries)},
    ];
}
