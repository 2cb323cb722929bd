/** Options of `initiate`, for requests made outside React. */

/** Fetches a query now, without keeping it current. */
export const FETCH_ONCE = {subscribe: false, forceRefetch: true};

/** Keeps a mutation's result, which may contain tokens, out of the query cache. */
export const UNTRACKED = {track: false};
