import {baseApi as api} from '../baseApi';
export const addTagTypes = [
    'today',
    'outbox',
    'notifications',
    'ledger',
    'orders',
    'settlement',
    'members',
    'groups',
    'polls',
    'restaurants',
    'auth',
    'users',
    'account',
    'reports',
    'usage',
    'health',
] as const;
const injectedRtkApi = api
    .enhanceEndpoints({
        addTagTypes,
    })
    .injectEndpoints({
        endpoints: build => ({
            getToday: build.query<GetTodayApiResponse, GetTodayApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/today`,
                }),
                providesTags: ['today'],
            }),
            submitOperation: build.mutation<SubmitOperationApiResponse, SubmitOperationApiArg>({
                query: queryArg => ({
                    url: `/outbox`,
                    method: 'POST',
                    body: queryArg.outboxRequest,
                }),
                invalidatesTags: ['outbox'],
            }),
            getNotificationFeed: build.query<GetNotificationFeedApiResponse, GetNotificationFeedApiArg>({
                query: () => ({url: `/me/notifications`}),
                providesTags: ['notifications'],
            }),
            registerDeviceToken: build.mutation<RegisterDeviceTokenApiResponse, RegisterDeviceTokenApiArg>({
                query: queryArg => ({
                    url: `/me/device-tokens/${encodeURIComponent(String(queryArg.token))}`,
                    method: 'PUT',
                }),
                invalidatesTags: ['notifications'],
            }),
            unregisterDeviceToken: build.mutation<UnregisterDeviceTokenApiResponse, UnregisterDeviceTokenApiArg>({
                query: queryArg => ({
                    url: `/me/device-tokens/${encodeURIComponent(String(queryArg.token))}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['notifications'],
            }),
            sendReminder: build.mutation<SendReminderApiResponse, SendReminderApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/reminders`,
                    method: 'POST',
                    body: queryArg.reminderInput,
                }),
                invalidatesTags: ['notifications'],
            }),
            getBalances: build.query<GetBalancesApiResponse, GetBalancesApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/balances`,
                }),
                providesTags: ['ledger'],
            }),
            listLedgerEntries: build.query<ListLedgerEntriesApiResponse, ListLedgerEntriesApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/ledger-entries`,
                    params: {
                        counterpartId: queryArg.counterpartId,
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ['ledger'],
            }),
            requestPayments: build.mutation<RequestPaymentsApiResponse, RequestPaymentsApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/payment-requests`,
                    method: 'POST',
                    body: queryArg.paymentRequestsInput,
                }),
                invalidatesTags: ['ledger'],
            }),
            reportPayment: build.mutation<ReportPaymentApiResponse, ReportPaymentApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/payments`,
                    method: 'POST',
                    body: queryArg.paymentInput,
                }),
                invalidatesTags: ['ledger'],
            }),
            setPaymentRequestStatus: build.mutation<SetPaymentRequestStatusApiResponse, SetPaymentRequestStatusApiArg>({
                query: queryArg => ({
                    url: `/payment-requests/${encodeURIComponent(String(queryArg.requestId))}/status`,
                    method: 'PUT',
                    body: queryArg.paymentStatusInput,
                }),
                invalidatesTags: ['ledger'],
            }),
            recordCashPayment: build.mutation<RecordCashPaymentApiResponse, RecordCashPaymentApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/cash-payments`,
                    method: 'POST',
                    body: queryArg.debtReductionInput,
                }),
                invalidatesTags: ['ledger'],
            }),
            writeOffDebt: build.mutation<WriteOffDebtApiResponse, WriteOffDebtApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/write-offs`,
                    method: 'POST',
                    body: queryArg.debtReductionInput,
                }),
                invalidatesTags: ['ledger'],
            }),
            listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/orders`,
                    params: {
                        cursor: queryArg.cursor,
                    },
                }),
                providesTags: ['orders'],
            }),
            startOrder: build.mutation<StartOrderApiResponse, StartOrderApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/orders`,
                    method: 'POST',
                    body: queryArg.orderCreate,
                }),
                invalidatesTags: ['orders'],
            }),
            listPreviousItems: build.query<ListPreviousItemsApiResponse, ListPreviousItemsApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/previous-items`,
                }),
                providesTags: ['orders'],
            }),
            getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
                }),
                providesTags: ['orders'],
            }),
            updateOrder: build.mutation<UpdateOrderApiResponse, UpdateOrderApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}`,
                    method: 'PATCH',
                    body: queryArg.orderUpdate,
                }),
                invalidatesTags: ['orders'],
            }),
            setOrderStatus: build.mutation<SetOrderStatusApiResponse, SetOrderStatusApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/status`,
                    method: 'PUT',
                    body: queryArg.orderStatusInput,
                }),
                invalidatesTags: ['orders'],
            }),
            claimOrder: build.mutation<ClaimOrderApiResponse, ClaimOrderApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/orderer`,
                    method: 'PUT',
                }),
                invalidatesTags: ['orders'],
            }),
            addMemberItem: build.mutation<AddMemberItemApiResponse, AddMemberItemApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/items`,
                    method: 'POST',
                    body: queryArg.memberItemInput,
                }),
                invalidatesTags: ['orders'],
            }),
            removeMemberItem: build.mutation<RemoveMemberItemApiResponse, RemoveMemberItemApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/items/${encodeURIComponent(String(queryArg.itemId))}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['orders'],
            }),
            setItemPrices: build.mutation<SetItemPricesApiResponse, SetItemPricesApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/item-prices`,
                    method: 'PUT',
                    body: queryArg.itemPriceInput,
                }),
                invalidatesTags: ['orders'],
            }),
            setArrivals: build.mutation<SetArrivalsApiResponse, SetArrivalsApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/arrivals`,
                    method: 'PUT',
                    body: queryArg.arrivalsInput,
                }),
                invalidatesTags: ['orders'],
            }),
            confirmUncheckedItems: build.mutation<ConfirmUncheckedItemsApiResponse, ConfirmUncheckedItemsApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/arrivals/confirm`,
                    method: 'POST',
                }),
                invalidatesTags: ['orders'],
            }),
            offerHandover: build.mutation<OfferHandoverApiResponse, OfferHandoverApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/handover`,
                    method: 'POST',
                    body: queryArg.handoverInput,
                }),
                invalidatesTags: ['orders'],
            }),
            cancelHandover: build.mutation<CancelHandoverApiResponse, CancelHandoverApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/handover`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['orders'],
            }),
            acceptHandover: build.mutation<AcceptHandoverApiResponse, AcceptHandoverApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/handover/accept`,
                    method: 'POST',
                }),
                invalidatesTags: ['orders'],
            }),
            addOrderMessage: build.mutation<AddOrderMessageApiResponse, AddOrderMessageApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/messages`,
                    method: 'POST',
                    body: queryArg.messageInput,
                }),
                invalidatesTags: ['orders'],
            }),
            addReceipt: build.mutation<AddReceiptApiResponse, AddReceiptApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/receipts`,
                    method: 'POST',
                    body: queryArg.bodyAddReceipt,
                }),
                invalidatesTags: ['orders'],
            }),
            getReceipt: build.query<GetReceiptApiResponse, GetReceiptApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
                }),
                providesTags: ['orders'],
            }),
            removeReceipt: build.mutation<RemoveReceiptApiResponse, RemoveReceiptApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['orders'],
            }),
            previewSettlement: build.query<PreviewSettlementApiResponse, PreviewSettlementApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/settlement/preview`,
                    method: 'POST',
                    body: queryArg.settlementTerms,
                }),
                providesTags: ['settlement'],
            }),
            settleOrder: build.mutation<SettleOrderApiResponse, SettleOrderApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/settlement`,
                    method: 'POST',
                    body: queryArg.settlementInput,
                }),
                invalidatesTags: ['settlement'],
            }),
            addCorrection: build.mutation<AddCorrectionApiResponse, AddCorrectionApiArg>({
                query: queryArg => ({
                    url: `/orders/${encodeURIComponent(String(queryArg.orderId))}/corrections`,
                    method: 'POST',
                    body: queryArg.correctionInput,
                }),
                invalidatesTags: ['settlement'],
            }),
            listMonthlySpending: build.query<ListMonthlySpendingApiResponse, ListMonthlySpendingApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/monthly-spending`,
                }),
                providesTags: ['settlement'],
            }),
            listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
                query: () => ({url: `/groups`}),
                providesTags: ['members'],
            }),
            createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
                query: queryArg => ({
                    url: `/groups`,
                    method: 'POST',
                    body: queryArg.groupCreate,
                }),
                invalidatesTags: ['groups'],
            }),
            listDiscoverableGroups: build.query<ListDiscoverableGroupsApiResponse, ListDiscoverableGroupsApiArg>({
                query: () => ({url: `/groups/discoverable`}),
                providesTags: ['members'],
            }),
            previewInvite: build.query<PreviewInviteApiResponse, PreviewInviteApiArg>({
                query: queryArg => ({
                    url: `/groups/invite-preview`,
                    method: 'POST',
                    body: queryArg.inviteInput,
                }),
                providesTags: ['members'],
            }),
            joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
                query: queryArg => ({
                    url: `/groups/join`,
                    method: 'POST',
                    body: queryArg.inviteInput,
                }),
                invalidatesTags: ['members'],
            }),
            requestToJoin: build.mutation<RequestToJoinApiResponse, RequestToJoinApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/join-requests`,
                    method: 'POST',
                }),
                invalidatesTags: ['members'],
            }),
            leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['members'],
            }),
            listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
                }),
                providesTags: ['members'],
            }),
            getMemberProfile: build.query<GetMemberProfileApiResponse, GetMemberProfileApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
                }),
                providesTags: ['members'],
            }),
            updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
                    method: 'PATCH',
                    body: queryArg.memberUpdate,
                }),
                invalidatesTags: ['members'],
            }),
            getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
                }),
                providesTags: ['groups'],
            }),
            updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
                    method: 'PATCH',
                    body: queryArg.groupUpdate,
                }),
                invalidatesTags: ['groups'],
            }),
            regenerateInviteToken: build.mutation<RegenerateInviteTokenApiResponse, RegenerateInviteTokenApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/invite-token`,
                    method: 'POST',
                }),
                invalidatesTags: ['groups'],
            }),
            listTimezones: build.query<ListTimezonesApiResponse, ListTimezonesApiArg>({
                query: queryArg => ({
                    url: `/timezones`,
                    params: {
                        locale: queryArg.locale,
                    },
                }),
                providesTags: ['groups'],
            }),
            previewSchedule: build.query<PreviewScheduleApiResponse, PreviewScheduleApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/schedule/preview`,
                    method: 'POST',
                    body: queryArg.groupUpdate,
                }),
                providesTags: ['polls'],
            }),
            startPoll: build.mutation<StartPollApiResponse, StartPollApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/polls`,
                    method: 'POST',
                    body: queryArg.pollDeadlineInput,
                }),
                invalidatesTags: ['polls'],
            }),
            setPollDeadline: build.mutation<SetPollDeadlineApiResponse, SetPollDeadlineApiArg>({
                query: queryArg => ({
                    url: `/polls/${encodeURIComponent(String(queryArg.pollId))}/deadline`,
                    method: 'PUT',
                    body: queryArg.pollDeadlineInput,
                }),
                invalidatesTags: ['polls'],
            }),
            addPollOption: build.mutation<AddPollOptionApiResponse, AddPollOptionApiArg>({
                query: queryArg => ({
                    url: `/polls/${encodeURIComponent(String(queryArg.pollId))}/options`,
                    method: 'POST',
                    body: queryArg.pollOptionInput,
                }),
                invalidatesTags: ['polls'],
            }),
            closePoll: build.mutation<ClosePollApiResponse, ClosePollApiArg>({
                query: queryArg => ({
                    url: `/polls/${encodeURIComponent(String(queryArg.pollId))}/close`,
                    method: 'POST',
                }),
                invalidatesTags: ['polls'],
            }),
            addVolunteer: build.mutation<AddVolunteerApiResponse, AddVolunteerApiArg>({
                query: queryArg => ({
                    url: `/poll-options/${encodeURIComponent(String(queryArg.optionId))}/volunteer`,
                    method: 'PUT',
                }),
                invalidatesTags: ['polls'],
            }),
            removeVolunteer: build.mutation<RemoveVolunteerApiResponse, RemoveVolunteerApiArg>({
                query: queryArg => ({
                    url: `/poll-options/${encodeURIComponent(String(queryArg.optionId))}/volunteer`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['polls'],
            }),
            listRestaurants: build.query<ListRestaurantsApiResponse, ListRestaurantsApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants`,
                }),
                providesTags: ['restaurants'],
            }),
            createRestaurant: build.mutation<CreateRestaurantApiResponse, CreateRestaurantApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/restaurants`,
                    method: 'POST',
                    body: queryArg.restaurantCreate,
                }),
                invalidatesTags: ['restaurants'],
            }),
            getRestaurant: build.query<GetRestaurantApiResponse, GetRestaurantApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}`,
                }),
                providesTags: ['restaurants'],
            }),
            updateRestaurant: build.mutation<UpdateRestaurantApiResponse, UpdateRestaurantApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}`,
                    method: 'PATCH',
                    body: queryArg.restaurantUpdate,
                }),
                invalidatesTags: ['restaurants'],
            }),
            archiveRestaurant: build.mutation<ArchiveRestaurantApiResponse, ArchiveRestaurantApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['restaurants'],
            }),
            restoreRestaurant: build.mutation<RestoreRestaurantApiResponse, RestoreRestaurantApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/restore`,
                    method: 'POST',
                }),
                invalidatesTags: ['restaurants'],
            }),
            rateRestaurant: build.mutation<RateRestaurantApiResponse, RateRestaurantApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/rating`,
                    method: 'PUT',
                    body: queryArg.ratingInput,
                }),
                invalidatesTags: ['restaurants'],
            }),
            copyRestaurant: build.mutation<CopyRestaurantApiResponse, CopyRestaurantApiArg>({
                query: queryArg => ({
                    url: `/restaurants/${encodeURIComponent(String(queryArg.restaurantId))}/copies`,
                    method: 'POST',
                    body: queryArg.restaurantCopyInput,
                }),
                invalidatesTags: ['restaurants'],
            }),
            importMenu: build.mutation<ImportMenuApiResponse, ImportMenuApiArg>({
                query: queryArg => ({
                    url: `/menus/import`,
                    method: 'POST',
                    body: queryArg.bodyImportMenu,
                }),
                invalidatesTags: ['restaurants'],
            }),
            requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
                query: queryArg => ({
                    url: `/auth/code`,
                    method: 'POST',
                    body: queryArg.signInCodeRequest,
                }),
                invalidatesTags: ['auth'],
            }),
            verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
                query: queryArg => ({
                    url: `/auth/verify`,
                    method: 'POST',
                    body: queryArg.signInVerification,
                }),
                invalidatesTags: ['auth'],
            }),
            refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
                query: queryArg => ({
                    url: `/auth/refresh`,
                    method: 'POST',
                    body: queryArg.refreshTokenInput,
                }),
                invalidatesTags: ['auth'],
            }),
            revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
                query: queryArg => ({
                    url: `/auth/logout`,
                    method: 'POST',
                    body: queryArg.refreshTokenInput,
                }),
                invalidatesTags: ['auth'],
            }),
            requestEmailChangeCode: build.mutation<RequestEmailChangeCodeApiResponse, RequestEmailChangeCodeApiArg>({
                query: queryArg => ({
                    url: `/me/email/code`,
                    method: 'POST',
                    body: queryArg.codeRequest,
                }),
                invalidatesTags: ['auth'],
            }),
            changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
                query: queryArg => ({
                    url: `/me/email`,
                    method: 'PUT',
                    body: queryArg.codeVerification,
                }),
                invalidatesTags: ['auth'],
            }),
            getCurrentUser: build.query<GetCurrentUserApiResponse, GetCurrentUserApiArg>({
                query: () => ({url: `/me`}),
                providesTags: ['users'],
            }),
            deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
                query: () => ({url: `/me`, method: 'DELETE'}),
                invalidatesTags: ['account'],
            }),
            updateCurrentUser: build.mutation<UpdateCurrentUserApiResponse, UpdateCurrentUserApiArg>({
                query: queryArg => ({
                    url: `/me`,
                    method: 'PATCH',
                    body: queryArg.userUpdate,
                }),
                invalidatesTags: ['users'],
            }),
            listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
                query: () => ({url: `/me/blocked-users`}),
                providesTags: ['users'],
            }),
            blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
                query: queryArg => ({
                    url: `/me/blocked-users/${encodeURIComponent(String(queryArg.blockedUserId))}`,
                    method: 'PUT',
                }),
                invalidatesTags: ['users'],
            }),
            unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
                query: queryArg => ({
                    url: `/me/blocked-users/${encodeURIComponent(String(queryArg.blockedUserId))}`,
                    method: 'DELETE',
                }),
                invalidatesTags: ['users'],
            }),
            exportUserData: build.query<ExportUserDataApiResponse, ExportUserDataApiArg>({
                query: () => ({url: `/me/export`}),
                providesTags: ['account'],
            }),
            exportReceipt: build.query<ExportReceiptApiResponse, ExportReceiptApiArg>({
                query: queryArg => ({
                    url: `/me/export/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
                }),
                providesTags: ['account'],
            }),
            getDeletionBlockers: build.query<GetDeletionBlockersApiResponse, GetDeletionBlockersApiArg>({
                query: () => ({url: `/me/deletion-blockers`}),
                providesTags: ['account'],
            }),
            createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/reports`,
                    method: 'POST',
                    body: queryArg.reportInput,
                }),
                invalidatesTags: ['reports'],
            }),
            listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
                query: queryArg => ({
                    url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/reports`,
                }),
                providesTags: ['reports'],
            }),
            resolveReport: build.mutation<ResolveReportApiResponse, ResolveReportApiArg>({
                query: queryArg => ({
                    url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/resolution`,
                    method: 'PUT',
                    body: queryArg.resolutionInput,
                }),
                invalidatesTags: ['reports'],
            }),
            recordUsageEvent: build.mutation<RecordUsageEventApiResponse, RecordUsageEventApiArg>({
                query: queryArg => ({
                    url: `/usage-events`,
                    method: 'POST',
                    body: queryArg.usageEventInput,
                }),
                invalidatesTags: ['usage'],
            }),
            getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
                query: () => ({url: `/health`}),
                providesTags: ['health'],
            }),
        }),
        overrideExisting: false,
    });
export {injectedRtkApi as generatedApi};
export type GetTodayApiResponse = /** status 200 Successful Response */ Today;
export type GetTodayApiArg = {
    groupId: string;
};
export type SubmitOperationApiResponse = /** status 200 Successful Response */ OutboxResult;
export type SubmitOperationApiArg = {
    outboxRequest: OutboxRequest;
};
export type GetNotificationFeedApiResponse = /** status 200 Successful Response */ NotificationFeed;
export type GetNotificationFeedApiArg = void;
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = {
    token: string;
};
export type UnregisterDeviceTokenApiResponse = unknown;
export type UnregisterDeviceTokenApiArg = {
    token: string;
};
export type SendReminderApiResponse = unknown;
export type SendReminderApiArg = {
    groupId: string;
    reminderInput: ReminderInput;
};
export type GetBalancesApiResponse = /** status 200 Successful Response */ Balances;
export type GetBalancesApiArg = {
    groupId: string;
};
export type ListLedgerEntriesApiResponse = /** status 200 Successful Response */ LedgerEntryPage;
export type ListLedgerEntriesApiArg = {
    groupId: string;
    counterpartId?: string | null;
    /** nextCursor of the previous page */
    cursor?: number | null;
};
export type RequestPaymentsApiResponse = /** status 201 Successful Response */ PaymentRequest[];
export type RequestPaymentsApiArg = {
    groupId: string;
    paymentRequestsInput: PaymentRequestsInput;
};
export type ReportPaymentApiResponse = /** status 201 Successful Response */ PaymentRequest;
export type ReportPaymentApiArg = {
    groupId: string;
    paymentInput: PaymentInput;
};
export type SetPaymentRequestStatusApiResponse = /** status 200 Successful Response */ PaymentRequest;
export type SetPaymentRequestStatusApiArg = {
    requestId: string;
    paymentStatusInput: PaymentStatusInput;
};
export type RecordCashPaymentApiResponse = unknown;
export type RecordCashPaymentApiArg = {
    groupId: string;
    debtReductionInput: DebtReductionInput;
};
export type WriteOffDebtApiResponse = unknown;
export type WriteOffDebtApiArg = {
    groupId: string;
    debtReductionInput: DebtReductionInput;
};
export type ListOrdersApiResponse = /** status 200 Successful Response */ OrderHistoryPage;
export type ListOrdersApiArg = {
    groupId: string;
    /** nextCursor of the previous page */
    cursor?: number | null;
};
export type StartOrderApiResponse = /** status 201 Successful Response */ Order;
export type StartOrderApiArg = {
    groupId: string;
    orderCreate: OrderCreate;
};
export type ListPreviousItemsApiResponse = /** status 200 Successful Response */ PreviousItem[];
export type ListPreviousItemsApiArg = {
    restaurantId: string;
};
export type GetOrderApiResponse = /** status 200 Successful Response */ Order;
export type GetOrderApiArg = {
    orderId: string;
};
export type UpdateOrderApiResponse = /** status 200 Successful Response */ Order;
export type UpdateOrderApiArg = {
    orderId: string;
    orderUpdate: OrderUpdate;
};
export type SetOrderStatusApiResponse = /** status 200 Successful Response */ Order;
export type SetOrderStatusApiArg = {
    orderId: string;
    orderStatusInput: OrderStatusInput;
};
export type ClaimOrderApiResponse = unknown;
export type ClaimOrderApiArg = {
    orderId: string;
};
export type AddMemberItemApiResponse = unknown;
export type AddMemberItemApiArg = {
    orderId: string;
    memberItemInput: MemberItemInput;
};
export type RemoveMemberItemApiResponse = unknown;
export type RemoveMemberItemApiArg = {
    itemId: string;
    orderId: string;
};
export type SetItemPricesApiResponse = unknown;
export type SetItemPricesApiArg = {
    orderId: string;
    itemPriceInput: ItemPriceInput;
};
export type SetArrivalsApiResponse = unknown;
export type SetArrivalsApiArg = {
    orderId: string;
    arrivalsInput: ArrivalsInput;
};
export type ConfirmUncheckedItemsApiResponse = unknown;
export type ConfirmUncheckedItemsApiArg = {
    orderId: string;
};
export type OfferHandoverApiResponse = unknown;
export type OfferHandoverApiArg = {
    orderId: string;
    handoverInput: HandoverInput;
};
export type CancelHandoverApiResponse = unknown;
export type CancelHandoverApiArg = {
    orderId: string;
};
export type AcceptHandoverApiResponse = unknown;
export type AcceptHandoverApiArg = {
    orderId: string;
};
export type AddOrderMessageApiResponse = unknown;
export type AddOrderMessageApiArg = {
    orderId: string;
    messageInput: MessageInput;
};
export type AddReceiptApiResponse = /** status 201 Successful Response */ OrderReceipt;
export type AddReceiptApiArg = {
    orderId: string;
    bodyAddReceipt: BodyAddReceipt;
};
export type GetReceiptApiResponse = /** status 200 Successful Response */ ReceiptImage;
export type GetReceiptApiArg = {
    receiptId: string;
    orderId: string;
};
export type RemoveReceiptApiResponse = unknown;
export type RemoveReceiptApiArg = {
    receiptId: string;
    orderId: string;
};
export type PreviewSettlementApiResponse = /** status 200 Successful Response */ Settlement;
export type PreviewSettlementApiArg = {
    orderId: string;
    settlementTerms: SettlementTerms;
};
export type SettleOrderApiResponse = /** status 200 Successful Response */ Settlement;
export type SettleOrderApiArg = {
    orderId: string;
    settlementInput: SettlementInput;
};
export type AddCorrectionApiResponse = unknown;
export type AddCorrectionApiArg = {
    orderId: string;
    correctionInput: CorrectionInput;
};
export type ListMonthlySpendingApiResponse = /** status 200 Successful Response */ MonthlySpending[];
export type ListMonthlySpendingApiArg = {
    groupId: string;
};
export type ListGroupsApiResponse = /** status 200 Successful Response */ GroupSummary[];
export type ListGroupsApiArg = void;
export type CreateGroupApiResponse = /** status 201 Successful Response */ Group;
export type CreateGroupApiArg = {
    groupCreate: GroupCreate;
};
export type ListDiscoverableGroupsApiResponse = /** status 200 Successful Response */ GroupSummary[];
export type ListDiscoverableGroupsApiArg = void;
export type PreviewInviteApiResponse = /** status 200 Successful Response */ GroupSummary;
export type PreviewInviteApiArg = {
    inviteInput: InviteInput;
};
export type JoinGroupApiResponse = /** status 200 Successful Response */ GroupSummary;
export type JoinGroupApiArg = {
    inviteInput: InviteInput;
};
export type RequestToJoinApiResponse = /** status 201 Successful Response */ GroupSummary;
export type RequestToJoinApiArg = {
    groupId: string;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
    groupId: string;
};
export type ListMembersApiResponse = /** status 200 Successful Response */ Member[];
export type ListMembersApiArg = {
    groupId: string;
};
export type GetMemberProfileApiResponse = /** status 200 Successful Response */ MemberProfile;
export type GetMemberProfileApiArg = {
    groupId: string;
    userId: string;
};
export type UpdateMemberApiResponse = unknown;
export type UpdateMemberApiArg = {
    groupId: string;
    userId: string;
    memberUpdate: MemberUpdate;
};
export type GetGroupApiResponse = /** status 200 Successful Response */ Group;
export type GetGroupApiArg = {
    groupId: string;
};
export type UpdateGroupApiResponse = /** status 200 Successful Response */ Group;
export type UpdateGroupApiArg = {
    groupId: string;
    groupUpdate: GroupUpdate;
};
export type RegenerateInviteTokenApiResponse = /** status 200 Successful Response */ Group;
export type RegenerateInviteTokenApiArg = {
    groupId: string;
};
export type ListTimezonesApiResponse = /** status 200 Successful Response */ TimezoneOption[];
export type ListTimezonesApiArg = {
    locale: Locale;
};
export type PreviewScheduleApiResponse = /** status 200 Successful Response */ SchedulePreview;
export type PreviewScheduleApiArg = {
    groupId: string;
    groupUpdate: GroupUpdate;
};
export type StartPollApiResponse = /** status 201 Successful Response */ Poll;
export type StartPollApiArg = {
    groupId: string;
    pollDeadlineInput: PollDeadlineInput;
};
export type SetPollDeadlineApiResponse = unknown;
export type SetPollDeadlineApiArg = {
    pollId: string;
    pollDeadlineInput: PollDeadlineInput;
};
export type AddPollOptionApiResponse = /** status 201 Successful Response */ PollOption;
export type AddPollOptionApiArg = {
    pollId: string;
    pollOptionInput: PollOptionInput;
};
export type ClosePollApiResponse = unknown;
export type ClosePollApiArg = {
    pollId: string;
};
export type AddVolunteerApiResponse = unknown;
export type AddVolunteerApiArg = {
    optionId: string;
};
export type RemoveVolunteerApiResponse = unknown;
export type RemoveVolunteerApiArg = {
    optionId: string;
};
export type ListRestaurantsApiResponse = /** status 200 Successful Response */ RestaurantListItem[];
export type ListRestaurantsApiArg = {
    groupId: string;
};
export type CreateRestaurantApiResponse = /** status 201 Successful Response */ Restaurant;
export type CreateRestaurantApiArg = {
    groupId: string;
    restaurantCreate: RestaurantCreate;
};
export type GetRestaurantApiResponse = /** status 200 Successful Response */ Restaurant;
export type GetRestaurantApiArg = {
    restaurantId: string;
};
export type UpdateRestaurantApiResponse = /** status 200 Successful Response */ Restaurant;
export type UpdateRestaurantApiArg = {
    restaurantId: string;
    restaurantUpdate: RestaurantUpdate;
};
export type ArchiveRestaurantApiResponse = unknown;
export type ArchiveRestaurantApiArg = {
    restaurantId: string;
};
export type RestoreRestaurantApiResponse = unknown;
export type RestoreRestaurantApiArg = {
    restaurantId: string;
};
export type RateRestaurantApiResponse = unknown;
export type RateRestaurantApiArg = {
    restaurantId: string;
    ratingInput: RatingInput;
};
export type CopyRestaurantApiResponse = /** status 201 Successful Response */ Restaurant;
export type CopyRestaurantApiArg = {
    restaurantId: string;
    restaurantCopyInput: RestaurantCopyInput;
};
export type ImportMenuApiResponse = /** status 200 Successful Response */ ImportedMenu;
export type ImportMenuApiArg = {
    bodyImportMenu: BodyImportMenu;
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
    signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse = /** status 200 Successful Response */ AuthResult;
export type VerifySignInCodeApiArg = {
    signInVerification: SignInVerification;
};
export type RefreshTokensApiResponse = /** status 200 Successful Response */ AuthResult;
export type RefreshTokensApiArg = {
    refreshTokenInput: RefreshTokenInput;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = {
    refreshTokenInput: RefreshTokenInput;
};
export type RequestEmailChangeCodeApiResponse = unknown;
export type RequestEmailChangeCodeApiArg = {
    codeRequest: CodeRequest;
};
export type ChangeEmailApiResponse = /** status 200 Successful Response */ User;
export type ChangeEmailApiArg = {
    codeVerification: CodeVerification;
};
export type GetCurrentUserApiResponse = /** status 200 Successful Response */ User;
export type GetCurrentUserApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateCurrentUserApiResponse = /** status 200 Successful Response */ User;
export type UpdateCurrentUserApiArg = {
    userUpdate: UserUpdate;
};
export type ListBlockedUsersApiResponse = /** status 200 Successful Response */ UserSummary[];
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
    blockedUserId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
    blockedUserId: string;
};
export type ExportUserDataApiResponse = /** status 200 Successful Response */ DataExport;
export type ExportUserDataApiArg = void;
export type ExportReceiptApiResponse = /** status 200 Successful Response */ ExportedPhoto;
export type ExportReceiptApiArg = {
    receiptId: string;
};
export type GetDeletionBlockersApiResponse = /** status 200 Successful Response */ DeletionBlockers;
export type GetDeletionBlockersApiArg = void;
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
    groupId: string;
    reportInput: ReportInput;
};
export type ListReportsApiResponse = /** status 200 Successful Response */ Report[];
export type ListReportsApiArg = {
    groupId: string;
};
export type ResolveReportApiResponse = unknown;
export type ResolveReportApiArg = {
    reportId: string;
    resolutionInput: ResolutionInput;
};
export type RecordUsageEventApiResponse = unknown;
export type RecordUsageEventApiArg = {
    usageEventInput: UsageEventInput;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type Role = 'admin' | 'member';
export type TodayMember = {
    id: string;
    displayName: string | null;
    role: Role;
};
export type Occurrence = {
    date: string;
    opensAt: string;
    deadline: string;
    fixedRestaurantId: string | null;
};
export type PollStatus = 'open' | 'closed';
export type VoteMode = 'single' | 'multi';
export type Cuisine =
    | 'pizza'
    | 'burger'
    | 'sushi'
    | 'noodles'
    | 'curry'
    | 'kebab'
    | 'salad'
    | 'sandwich'
    | 'taco'
    | 'pasta'
    | 'bakery'
    | 'other';
export type RestaurantSummary = {
    id: string;
    name: string;
    cuisine: Cuisine;
    phone: string | null;
    minOrderCents: number;
    menuRevision: number;
};
export type PollOption = {
    id: string;
    restaurant: RestaurantSummary;
    voterIds: string[];
    volunteerId: string | null;
};
export type Poll = {
    id: string;
    date: string;
    deadline: string;
    status: PollStatus;
    voteMode: VoteMode;
    options: PollOption[];
};
export type OrderStatus = 'collecting' | 'locked' | 'ordered' | 'delivered' | 'settled' | 'cancelled';
export type OrderMode = 'delivery' | 'pickup';
export type SplitMode = 'per_head' | 'by_value';
export type DiffMode = 'split' | 'explain';
export type OrderItem = {
    menuItemId: string | null;
    name: string;
    dishNumber: string | null;
    unitPriceCents: number;
    quantity: number;
    note: string | null;
    id: string;
    userId: string;
    arrivedQuantity: number | null;
};
export type ItemChangeKind = 'added' | 'removed' | 'price_changed';
export type OrderItemChange = {
    id: number;
    itemId: string;
    userId: string;
    actorId: string;
    kind: ItemChangeKind;
    itemName: string;
    /** For price_changed, the price before the change */
    unitPriceCents: number;
};
export type OrderMessage = {
    id: string;
    userId: string;
    text: string;
    createdAt: string;
};
export type OrderReceipt = {
    id: string;
};
export type OrderHandover = {
    offeredById: string;
    recipientId: string;
    alreadyPaid: boolean;
    expiresAt: string;
};
export type Share = {
    userId: string;
    itemsCents: number;
    /** The part of delivery + service + tip - discount */
    feesCents: number;
    /** The part of the discount, which feesCents already includes */
    discountCents: number;
    differenceCents: number;
    totalCents: number;
};
export type Correction = {
    /** The clientId of the request that added the correction */
    id: string;
    userId: string;
    /** Positive: the member owes more */
    amountCents: number;
    note: string | null;
    itemId: string | null;
    createdAt: string;
};
export type UserSummary = {
    id: string;
    displayName: string | null;
};
export type Order = {
    id: string;
    groupId: string;
    pollId: string | null;
    restaurant: RestaurantSummary;
    ordererId: string | null;
    paidById: string | null;
    status: OrderStatus;
    mode: OrderMode;
    pickupTime: string | null;
    date: string;
    deadline: string;
    deliveredAt: string | null;
    optedOutUserIds: string[];
    itemsVersion: number;
    deliveryFeeCents: number;
    serviceFeeCents: number;
    tipCents: number;
    discountCents: number;
    splitMode: SplitMode;
    receiptTotalCents: number | null;
    diffMode: DiffMode;
    diffNote: string | null;
    items: OrderItem[];
    itemChanges: OrderItemChange[];
    messages: OrderMessage[];
    receipts: OrderReceipt[];
    handover: OrderHandover | null;
    /** Final once settled; before that, unchecked items count in full */
    shares: Share[];
    corrections: Correction[];
    /** Every user that the order refers to */
    users: UserSummary[];
};
export type Today = {
    groupId: string;
    revision: number;
    /** Changes when a balance or a payment request of the group changes */
    ledgerRevision: number;
    date: string;
    groupName: string;
    deliveryAddress: string | null;
    members: TodayMember[];
    pendingMemberCount: number;
    restaurantCount: number;
    /** The number of orders that the group has ever started */
    orderCount: number;
    optedOutUserIds: string[];
    nextOccurrence: Occurrence | null;
    /** The open poll, or the last poll of date */
    poll: Poll | null;
    /** The orders of date, and the unsettled orders of earlier dates */
    orders: Order[];
};
export type ErrorCode =
    | 'invalid_request'
    | 'unauthorized'
    | 'forbidden'
    | 'not_found'
    | 'conflict'
    | 'limit_exceeded'
    | 'payload_too_large'
    | 'rate_limited'
    | 'internal_error'
    | 'server_busy'
    | 'image_invalid'
    | 'image_too_large'
    | 'code_invalid'
    | 'code_attempts_exceeded'
    | 'email_not_sent'
    | 'email_in_use'
    | 'iban_invalid'
    | 'account_holder_required'
    | 'pay_link_invalid'
    | 'wallet_provider_required'
    | 'open_balances'
    | 'unsettled_orders'
    | 'account_deleted'
    | 'admin_required'
    | 'last_admin'
    | 'member_inactive'
    | 'invite_invalid'
    | 'join_request_resolved'
    | 'report_resolved'
    | 'domain_mismatch'
    | 'domain_public'
    | 'schedule_deadline_too_early'
    | 'schedule_past_midnight'
    | 'schedule_fixed_weekday_invalid'
    | 'schedule_restaurant_closed'
    | 'restaurant_archived'
    | 'website_invalid'
    | 'menu_item_unavailable'
    | 'menu_url_invalid'
    | 'menu_url_forbidden'
    | 'menu_unreachable'
    | 'menu_too_many_redirects'
    | 'menu_too_many_pages'
    | 'menu_needs_javascript'
    | 'menu_not_found'
    | 'menu_unsupported_format'
    | 'menu_timeout'
    | 'deadline_invalid'
    | 'poll_closed'
    | 'poll_already_open'
    | 'orderer_already_set'
    | 'orderer_required'
    | 'order_locked'
    | 'order_cancelled'
    | 'order_settled'
    | 'order_empty'
    | 'order_status_invalid'
    | 'item_removed'
    | 'handover_already_open'
    | 'handover_expired'
    | 'items_unchecked'
    | 'items_changed'
    | 'total_negative'
    | 'difference_note_required'
    | 'item_already_refunded'
    | 'entry_already_recorded'
    | 'no_debt'
    | 'amount_exceeds_debt'
    | 'payment_already_marked'
    | 'payment_changed'
    | 'reminder_not_needed';
export type Problem = {
    title: string;
    status: number;
    code: ErrorCode;
    detail: string;
};
export type OutboxResult = {
    /** Today contains the operation from this revision on */
    revision: number;
};
export type AddItemOperation = {
    menuItemId?: string | null;
    customName?: string | null;
    unitPriceCents?: number | null;
    quantity: number;
    note?: string | null;
    groupId: string;
    type: 'add_item';
    orderId: string;
    /** For an undo: the item whose corrected price applies again */
    removedItemId?: string | null;
};
export type AddVoteOperation = {
    groupId: string;
    type: 'add_vote';
    optionId: string;
};
export type RemoveItemOperation = {
    groupId: string;
    type: 'remove_item';
    orderId: string;
    itemId: string;
};
export type RemoveVoteOperation = {
    groupId: string;
    type: 'remove_vote';
    optionId: string;
};
export type RestoreVolunteerOperation = {
    groupId: string;
    type: 'restore_volunteer';
    optionId: string;
};
export type SetOptOutOperation = {
    groupId: string;
    type: 'set_opt_out';
    optedOut: boolean;
    /** Today's date on the device. An opt-out of another date has no effect */
    date: string;
    /** Limits the opt-out to one order */
    orderId?: string | null;
};
export type UpdateItemOperation = {
    quantity: number;
    note: string | null;
    customName?: string | null;
    unitPriceCents?: number | null;
    groupId: string;
    type: 'update_item';
    orderId: string;
    itemId: string;
};
export type OutboxRequest = {
    /** Identifies a repeated request. For add_item, also the id of the item */
    clientId: string;
    op:
        | ({
              type: 'add_item';
          } & AddItemOperation)
        | ({
              type: 'add_vote';
          } & AddVoteOperation)
        | ({
              type: 'remove_item';
          } & RemoveItemOperation)
        | ({
              type: 'remove_vote';
          } & RemoveVoteOperation)
        | ({
              type: 'restore_volunteer';
          } & RestoreVolunteerOperation)
        | ({
              type: 'set_opt_out';
          } & SetOptOutOperation)
        | ({
              type: 'update_item';
          } & UpdateItemOperation);
};
export type NotificationKind =
    'poll_start' | 'deadline_reminder' | 'order_closed' | 'order_update' | 'payment_waiting' | 'membership';
export type NotificationCategory =
    | 'poll'
    | 'order'
    | 'reorder'
    | 'volunteer'
    | 'handover'
    | 'arrival'
    | 'payment_request'
    | 'payment_confirmation'
    | 'join_request';
export type NotificationContent = {
    /** The same while it is upcoming, once it is due, and in a push message */
    id: string;
    kind: NotificationKind;
    category: NotificationCategory | null;
    title: string;
    body: string;
    dueAt: string;
    /** link, groupId, and the arguments of the category's actions */
    data: {
        [key: string]: string;
    };
};
export type LunchStatus = {
    title: string;
    body: string;
    link: string;
    /** Set while the poll or order is open */
    deadline: string | null;
    expiresAt: string;
};
export type NotificationFeed = {
    /** The due ones that still apply, and the upcoming ones */
    notifications: NotificationContent[];
    status: LunchStatus | null;
    /** The server pushes due notifications to registered device tokens */
    hasPushRelay: boolean;
};
export type ReminderInput = {
    userId: string;
    /** Asks for items, for an arrival check, or for a requested payment */
    kind: 'deadline_reminder' | 'order_update' | 'payment_waiting';
    /** Required unless kind is payment_waiting */
    orderId?: string | null;
};
export type Balance = {
    userId: string;
    displayName: string | null;
    /** Positive: this user owes the caller */
    amountCents: number;
    updatedAt: string;
};
export type PaymentRequestStatus = 'requested' | 'marked_paid' | 'confirmed' | 'closed';
export type PaymentRequest = {
    id: string;
    creditorId: string;
    debtorId: string;
    amountCents: number;
    status: PaymentRequestStatus;
    wasRejected: boolean;
    updatedAt: string;
};
export type Balances = {
    /** The balances that are not 0 or have an open payment request */
    balances: Balance[];
    /** The caller's open requests, in both directions */
    paymentRequests: PaymentRequest[];
};
export type EntryKind = 'share' | 'correction' | 'reimbursement' | 'payment' | 'write_off';
export type LedgerEntryOrder = {
    id: string;
    date: string;
    restaurantName: string;
    cuisine: Cuisine;
};
export type LedgerEntry = {
    id: number;
    kind: EntryKind;
    counterpart: UserSummary;
    /** The change of the balance. Positive: in the caller's favour */
    amountCents: number;
    order: LedgerEntryOrder | null;
    note: string | null;
    createdAt: string;
};
export type LedgerEntryPage = {
    entries: LedgerEntry[];
    nextCursor: number | null;
};
export type PaymentRequestsInput = {
    debtorIds: string[];
};
export type PaymentInput = {
    /** With amountCents, identifies a repeated request */
    clientId?: string;
    creditorId: string;
    amountCents: number;
};
export type PaymentStatusInput = {
    status: 'withdrawn' | 'confirmed' | 'rejected';
    /** The reported amount, as the caller saw it */
    amountCents: number;
};
export type DebtReductionInput = {
    clientId: string;
    debtorId: string;
    amountCents: number;
};
export type OrderHistoryItem = {
    id: string;
    date: string;
    status: OrderStatus;
    restaurant: RestaurantSummary;
    orderer: UserSummary | null;
    memberCount: number;
    /** The caller's settled share, with corrections */
    ownTotalCents: number | null;
};
export type OrderHistoryPage = {
    orders: OrderHistoryItem[];
    nextCursor: number | null;
};
export type OrderCreate = {
    /** The order's id. A repeated request returns that order */
    clientId?: string;
    restaurantId: string;
    deadline: string;
    mode: OrderMode;
    pickupTime?: string | null;
};
export type PreviousItem = {
    menuItemId: string | null;
    name: string;
    dishNumber: string | null;
    unitPriceCents: number;
    quantity: number;
    note: string | null;
};
export type OrderUpdate = {
    mode?: OrderMode | null;
    pickupTime?: string | null;
    deliveryFeeCents?: number | null;
    serviceFeeCents?: number | null;
    tipCents?: number | null;
    discountCents?: number | null;
    splitMode?: SplitMode | null;
};
export type OrderStatusInput = {
    status: OrderStatus;
    /** Required for collecting, which extends or reopens */
    deadline?: string | null;
};
export type MemberItemInput = {
    menuItemId?: string | null;
    customName?: string | null;
    unitPriceCents?: number | null;
    quantity: number;
    note?: string | null;
    clientId: string;
    userId: string;
};
export type ItemPriceInput = {
    itemIds: string[];
    unitPriceCents: number;
};
export type ItemArrival = {
    itemId: string;
    arrivedQuantity: number | null;
};
export type ArrivalsInput = {
    items: ItemArrival[];
};
export type HandoverInput = {
    recipientId: string;
    /** Whether the current orderer has paid the restaurant */
    alreadyPaid?: boolean;
};
export type MessageInput = {
    clientId: string;
    text: string;
};
export type BodyAddReceipt = {
    photo: string;
};
export type ReceiptImage = {
    dataUrl: string;
};
export type Settlement = {
    itemsVersion: number;
    /** The price of the arrived and the unchecked units */
    itemsCents: number;
    missingItemsCents: number;
    feesCents: number;
    /** itemsCents + feesCents */
    expectedTotalCents: number;
    /** receiptTotalCents - expectedTotalCents, or 0 without a receipt total */
    differenceCents: number;
    totalCents: number;
    shares: Share[];
};
export type SettlementTerms = {
    deliveryFeeCents: number;
    serviceFeeCents: number;
    tipCents: number;
    discountCents: number;
    splitMode: SplitMode;
    /** The total paid, including the tip */
    receiptTotalCents?: number | null;
    diffMode?: DiffMode;
};
export type SettlementInput = {
    deliveryFeeCents: number;
    serviceFeeCents: number;
    tipCents: number;
    discountCents: number;
    splitMode: SplitMode;
    /** The total paid, including the tip */
    receiptTotalCents?: number | null;
    diffMode?: DiffMode;
    /** itemsVersion of the preview that the orderer saw */
    itemsVersion: number;
    diffNote?: string | null;
};
export type CorrectionInput = {
    clientId: string;
    userId: string;
    /** Positive: the member owes more */
    amountCents: number;
    note: string;
    /** The item of which the correction refunds one unit */
    itemId?: string | null;
};
export type MonthlySpending = {
    /** YYYY-MM */
    month: string;
    amountCents: number;
};
export type MembershipStatus = 'pending' | 'active' | 'declined' | 'removed';
export type GroupSummary = {
    id: string;
    name: string;
    memberCount: number;
    /** The status of the caller's membership */
    status: MembershipStatus | null;
    role: Role | null;
    /** The caller has a balance, an open request or a placed, unsettled order */
    hasOpenAmounts: boolean;
};
export type Group = {
    id: string;
    name: string;
    deliveryAddress: string | null;
    inviteToken: string;
    domain: string | null;
    domainDiscovery: boolean;
    timezone: string;
    voteMode: VoteMode;
    orderWeekdays: number[];
    pollOpenTime: string;
    deadlineTime: string;
    orderWindowMinutes: number;
    skippedDates: string[];
    fixedRestaurantId: string | null;
    /** Empty: the fixed restaurant applies to all orderWeekdays */
    fixedWeekdays: number[];
    inviteUrl: string;
};
export type GroupCreate = {
    /** The group's id. A repeated request returns that group */
    clientId?: string;
    name: string;
    timezone: string;
    domainDiscovery?: boolean;
};
export type InviteInput = {
    inviteToken: string;
};
export type Member = {
    id: string;
    displayName: string | null;
    role: Role;
    status: MembershipStatus;
    /** Set for a pending member, whom only admins see */
    email: string | null;
};
export type PayLinkProvider = 'paypal' | 'bunq' | 'revolut' | 'wise';
export type WalletProvider = 'wero' | 'bizum' | 'satispay' | 'bancomat_pay';
export type PaymentDetails = {
    iban: string | null;
    accountHolder: string | null;
    payLinkProvider: PayLinkProvider | null;
    payLinkHandle: string | null;
    payLinkUrl: string | null;
    walletProvider: WalletProvider | null;
    walletAlias: string | null;
};
export type MemberProfile = {
    id: string;
    displayName: string | null;
    /** null for a former member */
    role: Role | null;
    /** Positive: this user owes the caller */
    balanceCents: number;
    /** Set only while the caller owes this user */
    paymentDetails: PaymentDetails | null;
};
export type MemberUpdate = {
    /** active or declined decides a join request; removed removes an active member */
    status?: ('active' | 'declined' | 'removed') | null;
    role?: Role | null;
};
export type GroupUpdate = {
    name?: string | null;
    deliveryAddress?: string | null;
    domain?: string | null;
    domainDiscovery?: boolean | null;
    timezone?: string | null;
    voteMode?: VoteMode | null;
    orderWeekdays?: number[] | null;
    pollOpenTime?: string | null;
    deadlineTime?: string | null;
    orderWindowMinutes?: number | null;
    skippedDates?: string[] | null;
    fixedRestaurantId?: string | null;
    fixedWeekdays?: number[] | null;
};
export type TimezoneOption = {
    /** The IANA name */
    id: string;
    city: string;
    country: string;
    /** The current offset in ISO 8601, such as +01:00 */
    utcOffset: string;
};
export type Locale = 'en' | 'de' | 'fr' | 'es' | 'it' | 'nl';
export type SchedulePreview = {
    nextOccurrence: Occurrence | null;
    /** The poll's options, or the fixed restaurant */
    restaurants: RestaurantSummary[];
};
export type PollDeadlineInput = {
    deadline: string;
};
export type PollOptionInput = {
    restaurantId: string;
};
export type RestaurantListItem = {
    id: string;
    name: string;
    cuisine: Cuisine;
    phone: string | null;
    minOrderCents: number;
    menuRevision: number;
    groupId: string;
    website: string | null;
    favourite: boolean;
    closedWeekdays: number[];
    archived: boolean;
    menuItemCount: number;
    averageRating: number | null;
    ratingCount: number;
};
export type MenuItem = {
    id: string;
    name: string;
    priceCents: number;
    category: string | null;
    dishNumber: string | null;
};
export type Restaurant = {
    id: string;
    name: string;
    cuisine: Cuisine;
    phone: string | null;
    minOrderCents: number;
    menuRevision: number;
    groupId: string;
    website: string | null;
    favourite: boolean;
    closedWeekdays: number[];
    archived: boolean;
    menuItemCount: number;
    averageRating: number | null;
    ratingCount: number;
    menuItems: MenuItem[];
    ownRating: number | null;
};
export type MenuItemInput = {
    /** An existing id updates that item; a new id appends one */
    id?: string;
    name: string;
    priceCents: number;
    category?: string | null;
    dishNumber?: string | null;
};
export type RestaurantCreate = {
    /** The restaurant's id. A repeated request updates it */
    clientId?: string;
    name: string;
    cuisine?: Cuisine;
    phone?: string | null;
    website?: string | null;
    minOrderCents?: number;
    favourite?: boolean;
    closedWeekdays?: number[];
    menuItems?: MenuItemInput[];
};
export type RestaurantUpdate = {
    name?: string | null;
    cuisine?: Cuisine | null;
    phone?: string | null;
    website?: string | null;
    minOrderCents?: number | null;
    favourite?: boolean | null;
    closedWeekdays?: number[] | null;
    menuItems?: MenuItemInput[];
    removedMenuItemIds?: string[];
};
export type RatingInput = {
    stars: number;
};
export type RestaurantCopyInput = {
    targetGroupId: string;
};
export type ImportedMenuItem = {
    name: string;
    priceCents: number | null;
    category: string | null;
    dishNumber: string | null;
};
export type ImportedMenu = {
    items: ImportedMenuItem[];
};
export type BodyImportMenu = {
    url?: string | null;
    photo?: string | null;
};
export type SignInCodeRequest = {
    email: string;
    ageConfirmed: true;
    /** The language of the e-mail */
    locale?: Locale;
};
export type Theme = 'light' | 'dark' | 'retro';
export type User = {
    iban: string | null;
    accountHolder: string | null;
    payLinkProvider: PayLinkProvider | null;
    payLinkHandle: string | null;
    payLinkUrl: string | null;
    walletProvider: WalletProvider | null;
    walletAlias: string | null;
    id: string;
    email: string;
    displayName: string;
    displayNameConfirmed: boolean;
    locale: Locale;
    theme: Theme | null;
    biometricEnabled: boolean;
    analyticsEnabled: boolean;
    crashReportsEnabled: boolean;
    blockedUserIds: string[];
    quietWeekdays: number[];
    pushKinds: NotificationKind[];
    emailKinds: NotificationKind[];
    companyDomain: string | null;
};
export type AuthResult = {
    accessToken: string;
    refreshToken: string | null;
    user: User;
};
export type SignInVerification = {
    email: string;
    code: string;
    /** The language of a new account */
    locale?: Locale;
    /** Return the refresh token in an HttpOnly cookie */
    useCookie?: boolean;
};
export type RefreshTokenInput = {
    /** Omitted when the cookie holds the token */
    refreshToken?: string | null;
};
export type CodeRequest = {
    email: string;
};
export type CodeVerification = {
    email: string;
    code: string;
};
export type UserUpdate = {
    displayName?: string | null;
    locale?: Locale | null;
    theme?: Theme | null;
    biometricEnabled?: boolean | null;
    analyticsEnabled?: boolean | null;
    crashReportsEnabled?: boolean | null;
    quietWeekdays?: number[] | null;
    pushKinds?: NotificationKind[] | null;
    emailKinds?: NotificationKind[] | null;
    iban?: string | null;
    accountHolder?: string | null;
    payLinkProvider?: PayLinkProvider | null;
    payLinkHandle?: string | null;
    walletProvider?: WalletProvider | null;
    walletAlias?: string | null;
};
export type ExportedOrderItem = {
    orderId: string;
    date: string;
    groupName: string;
    restaurantName: string;
    orderStatus: OrderStatus;
    name: string;
    dishNumber: string | null;
    note: string | null;
    quantity: number;
    arrivedQuantity: number | null;
    unitPriceCents: number;
};
export type ExportedLedgerEntry = {
    createdAt: string;
    groupName: string;
    /** null for a deleted account */
    counterpartName: string | null;
    kind: EntryKind;
    /** The change of the balance. Positive: in the caller's favour */
    amountCents: number;
    note: string | null;
    orderId: string | null;
};
export type ExportedReceipt = {
    orderId: string;
    date: string;
    groupName: string;
    restaurantName: string;
    orderStatus: OrderStatus;
    id: string;
    createdAt: string;
};
export type DataExport = {
    profile: {
        [key: string]: unknown;
    };
    orderItems: ExportedOrderItem[];
    ledgerEntries: ExportedLedgerEntry[];
    /** export_receipt returns each photo */
    receipts: ExportedReceipt[];
    /** By collection name, in kebab case */
    otherRecords: {
        [key: string]: {
            [key: string]: unknown;
        }[];
    };
};
export type ExportedPhoto = {
    jpegBase64: string;
};
export type OpenBalance = {
    groupId: string;
    groupName: string;
    userId: string;
    displayName: string;
    /** Positive: this user owes the caller */
    amountCents: number;
    hasUnconfirmedPayment: boolean;
};
export type UnsettledOrder = {
    orderId: string;
    date: string;
    groupName: string;
    restaurantName: string;
    orderStatus: OrderStatus;
    groupId: string;
    cuisine: Cuisine;
};
export type DeletionBlockers = {
    balances: OpenBalance[];
    orders: UnsettledOrder[];
};
export type ReportTargetType = 'message' | 'note' | 'member' | 'restaurant';
export type ReportReason = 'offensive' | 'harassment' | 'spam' | 'fraud' | 'other';
export type ReportInput = {
    targetType: ReportTargetType;
    /** For a note, the id of its order item, order or correction */
    targetId: string;
    reason: ReportReason;
    comment?: string | null;
};
export type ReportResolution = 'dismissed' | 'content_removed' | 'member_removed';
export type Report = {
    id: string;
    targetType: ReportTargetType;
    targetId: string;
    /** The message, note or name at the time of the report */
    reportedText: string;
    /** null for a restaurant */
    reportedUser: UserSummary | null;
    reason: ReportReason;
    /** Hidden from reportedUser, because it can identify the reporter */
    comment: string | null;
    createdAt: string;
    /** null while the report is open */
    resolution: ReportResolution | null;
    allowedResolutions: ReportResolution[];
};
export type ResolutionInput = {
    /** member_removed also removes the reported message or note */
    resolution: ReportResolution;
};
export type UsageEvent =
    'app_opened' | 'vote_added' | 'item_added' | 'order_started' | 'order_settled' | 'menu_imported';
export type UsageEventInput = {
    event: UsageEvent;
};
export type Health = {
    status: string;
};
