import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {TextButton} from '../../../components/buttons/TextButton';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryScreen} from '../../../components/feedback/QueryScreen';
import {SkeletonCards} from '../../../components/feedback/SkeletonCards';
import {Screen} from '../../../components/layout/Screen';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {Order} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {useOrderQuery} from '../../../hooks/useOrderQuery';
import {useTopBar} from '../../../hooks/useTopBar';
import {api} from '../../../services/api/api';
import {ReceiptPhoto} from './ReceiptPhoto';
import {useAddReceipt} from './useAddReceipt';

export function ReceiptsScreen({orderId}: ScreenParams['Receipts']): ReactElement {
    const {t} = useTranslation('settlement');
    const query = useOrderQuery(orderId);
    useTopBar({title: t('receipts.title'), subtitle: query.currentData?.restaurant.name});
    return (
        <QueryScreen query={query} skeleton={<SkeletonCards count={1} />}>
            {order => <ReceiptList order={order} />}
        </QueryScreen>
    );
}

function ReceiptList({order}: {order: Order}): ReactElement {
    const {t} = useTranslation('settlement');
    const isOrderer = useCurrentUser().id === order.ordererId;
    const [addReceipt, isUploading] = useAddReceipt(order);
    const addButton = <PrimaryButton icon="camera" title={t('receipts.add')} busy={isUploading} onPress={addReceipt} />;
    return (
        <Screen footer={isOrderer && addButton} footerHint={t('receipts.visibility')}>
            {order.receipts.length === 0 && (
                <EmptyState
                    illustration="allSettled"
                    title={t('receipts.empty.title')}
                    message={t('receipts.empty.message')}
                />
            )}
            {order.receipts.map(({id}, index) => {
                const title = t('receipts.photo', {number: index + 1});
                const ids = {orderId: order.id, receiptId: id};
                return (
                    <Fragment key={id}>
                        <SectionHeader
                            title={title}
                            trailing={isOrderer ? <RemoveButton {...ids} /> : t('receipts.zoomHint')}
                        />
                        <ReceiptPhoto {...ids} label={title} />
                    </Fragment>
                );
            })}
        </Screen>
    );
}

function RemoveButton(ids: {orderId: string; receiptId: string}): ReactElement {
    const {t} = useTranslation(['settlement', 'common']);
    const navigator = useNavigator();
    const [removeReceipt, isPending] = useApiMutation(api.endpoints.removeReceipt);
    const label = t('common:actions.remove');

    async function confirmRemoval(): Promise<void> {
        if (await navigator.confirm({title: t('receipts.removeQuestion'), confirmLabel: label, destructive: true})) {
            await removeReceipt(ids);
        }
    }

    return <TextButton icon="trash-2" tone="error" title={label} busy={isPending} onPress={confirmRemoval} />;
}
