import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';

/** The generated client injects its endpoints into this. Import `api` from ./api. */
export const baseApi = createApi({
    baseQuery,
    // Seconds. A screen that opens shows the cached response and replaces it if it is older.
    refetchOnMountOrArgChange: 2,
    endpoints: () => ({}),
});
