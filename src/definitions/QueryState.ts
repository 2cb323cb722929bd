/** The part of a query's result that a screen needs. The results of RTK Query's hooks satisfy it. */
export interface QueryState<Data> {
    /** Undefined until there is a response for the current arguments. A failed refresh keeps it. */
    currentData?: Data;
    error?: unknown;
    refetch: () => unknown;
}
