import {skipToken} from '@reduxjs/toolkit/query';
import {shallowEqual} from 'react-redux';
import {useDebounce} from 'use-debounce';

import type {Order, Settlement, SettlementInput, SettlementTerms} from '../../../definitions/api';
import {usePolling} from '../../../hooks/usePolling';
import {api} from '../../../services/api/api';

const DEBOUNCE_MS = 250;

export interface SettlementPreview {
    /** The last response, which stays on screen until the next one arrives. */
    settlement?: Settlement;
    /** The request that settles exactly `settlement`. Undefined while the form or the items are newer than it. */
    input?: SettlementInput;
    error?: unknown;
}

/** `terms` is undefined while the form is invalid. */
export function useSettlementPreview(order: Order, terms: SettlementTerms | undefined): SettlementPreview {
    const [settlementTerms] = useDebounce(terms, DEBOUNCE_MS, {equalityFn: shallowEqual});
    // itemsVersion is only part of the cache key, so that a change of the items fetches a new preview.
    const argument = settlementTerms && {orderId: order.id, settlementTerms, itemsVersion: order.itemsVersion};
    const query = api.endpoints.previewSettlement.useQuery(argument ?? skipToken);
    usePolling(query, argument !== undefined && query.error !== undefined);

    const {currentData} = query;
    const isCurrent = currentData && terms && shallowEqual(terms, settlementTerms);
    return {
        settlement: currentData ?? query.data,
        input: isCurrent ? {...terms, itemsVersion: currentData.itemsVersion} : undefined,
        error: query.error,
    };
}
