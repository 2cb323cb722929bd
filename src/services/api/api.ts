import type {PickedImage} from '../../platform/PlatformAdapters';
import {
    generatedApi,
    type ImportedMenu,
    type LedgerEntryPage,
    type OrderHistoryPage,
    type OrderReceipt,
} from './generated/client';

const UPLOAD_TIMEOUT_MS = 90_000;

export type MenuSource = {url: string} | {photo: PickedImage};

type PageParam = {cursor?: number};

const infiniteQueryOptions = {
    initialPageParam: {},
    getNextPageParam: ({nextCursor}: {nextCursor: number | null}): PageParam | null =>
        nextCursor === null ? null : {cursor: nextCursor},
};

function buildFormData(source: MenuSource): FormData {
    const formData = new FormData();
    if ('url' in source) {
        formData.append('url', source.url);
    } else {
        source.photo.appendToFormData(formData, 'photo');
    }
    return formData;
}

/** The generated endpoints, plus the multipart and paged forms that the generator cannot express. */
export const api = generatedApi
    // A mutation invalidates the queries with its own OpenAPI tag. These queries also depend on other tags.
    .enhanceEndpoints({
        endpoints: {
            listGroups: {providesTags: ['members', 'groups']},
            getMemberProfile: {providesTags: ['members', 'ledger']},
            getBalances: {providesTags: ['ledger', 'settlement']},
            // A photo never changes, and a preview's arguments include the version of its items.
            getReceipt: {providesTags: []},
            previewSettlement: {providesTags: []},
            exportUserData: {providesTags: [], keepUnusedDataFor: 0},
            exportReceipt: {providesTags: [], keepUnusedDataFor: 0},
            getOrder: {providesTags: ['orders', 'settlement']},
            listPreviousItems: {providesTags: ['restaurants']},
            previewSchedule: {providesTags: ['groups', 'restaurants']},
        },
    })
    .injectEndpoints({
        endpoints: build => ({
            uploadReceipt: build.mutation<OrderReceipt, {orderId: string; photo: PickedImage}>({
                query: ({orderId, photo}) => ({
                    url: `/orders/${encodeURIComponent(orderId)}/receipts`,
                    method: 'POST',
                    body: buildFormData({photo}),
                    timeout: UPLOAD_TIMEOUT_MS,
                }),
                invalidatesTags: ['orders'],
            }),
            uploadMenuSource: build.mutation<ImportedMenu, MenuSource>({
                query: source => ({
                    url: '/menus/import',
                    method: 'POST',
                    body: buildFormData(source),
                    timeout: UPLOAD_TIMEOUT_MS,
                }),
            }),
            listOrderPages: build.infiniteQuery<OrderHistoryPage, {groupId: string}, PageParam>({
                query: ({queryArg: {groupId}, pageParam}) => ({url: `/groups/${groupId}/orders`, params: pageParam}),
                infiniteQueryOptions,
                providesTags: ['orders', 'settlement'],
            }),
            listLedgerEntryPages: build.infiniteQuery<
                LedgerEntryPage,
                {groupId: string; counterpartId?: string},
                PageParam
            >({
                query: ({queryArg: {groupId, counterpartId}, pageParam}) => ({
                    url: `/groups/${groupId}/ledger-entries`,
                    params: {counterpartId, ...pageParam},
                }),
                infiniteQueryOptions,
                providesTags: ['ledger'],
            }),
        }),
    });
