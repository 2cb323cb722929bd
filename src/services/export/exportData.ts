import moment from 'moment';

import {i18n} from '../../locales';
import type {ShareResult} from '../../platform/PlatformAdapters';
import type {AppThunk} from '../../store/types';
import {api} from '../api/api';
import {FETCH_ONCE} from '../api/requestOptions';
import {buildDataEntries} from './archiveEntries';

function fetchReceiptPhoto(receiptId: string): AppThunk<Promise<string>> {
    return async dispatch => {
        const photo = await dispatch(api.endpoints.exportReceipt.initiate({receiptId}, FETCH_ONCE)).unwrap();
        return photo.jpegBase64;
    };
}

/** Shares or downloads a ZIP file with everything that the server stores about the user. */
export function exportData(): AppThunk<Promise<ShareResult>> {
    return async (dispatch, _getState, {adapters}) => {
        const data = await dispatch(api.endpoints.exportUserData.initiate(undefined, FETCH_ONCE)).unwrap();
        return adapters.archiveWriter.shareArchive(`noonish-export-${moment().format('YYYY-MM-DD')}.zip`, [
            {fileName: 'README.txt', text: i18n.t('profile:export.readme')},
            ...buildDataEntries(data),
            ...data.receipts.map(({id, date}) => ({
                fileName: `receipt-${date}-${id}.jpg`,
                loadBase64: () => dispatch(fetchReceiptPhoto(id)),
            })),
        ]);
    };
}
