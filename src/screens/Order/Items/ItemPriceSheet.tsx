import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {ListCard} from '../../../components/layout/ListCard';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {Order, OrderItem} from '../../../definitions/api';
import type {ScreenParams} from '../../../definitions/screenParams';
import type {NonEmptyArray} from '../../../entities/groupBy';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormMutation} from '../../../hooks/useFormMutation';
import {useNavigator} from '../../../hooks/useNavigator';
import {api} from '../../../services/api/api';
import {OrderSheet} from '../OrderSheet';
import {DishRow} from '../Overview/DishRow';
import {itemSchema} from './itemSchema';
import {MissingItemSheet} from './MissingItemSheet';

const priceSchema = itemSchema.pick({unitPriceCents: true});

/** The orderer corrects the price of one item, or of all items of one dish. */
export function ItemPriceSheet({orderId, itemIds}: ScreenParams['OrderItemPrice']): ReactElement {
    return (
        <OrderSheet orderId={orderId}>
            {order => {
                const [item, ...otherItems] = order.items.filter(({id}) => itemIds.includes(id));
                return item ? <ItemPriceForm order={order} items={[item, ...otherItems]} /> : <MissingItemSheet />;
            }}
        </OrderSheet>
    );
}

function ItemPriceForm({order, items}: {order: Order; items: NonEmptyArray<OrderItem>}): ReactElement {
    const {t} = useTranslation(['order', 'common']);
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const [setItemPrices, isPending, error] = useFormMutation(api.endpoints.setItemPrices);
    const {control, handleSubmit, formState} = useForm({
        resolver: zodResolver(priceSchema),
        defaultValues: {unitPriceCents: formatAmount(items[0].unitPriceCents)},
    });
    useDiscardConfirmation(formState.isDirty);

    const savePrice = handleSubmit(async ({unitPriceCents}) => {
        const itemPriceInput = {itemIds: items.map(({id}) => id), unitPriceCents};
        if (await setItemPrices({orderId: order.id, itemPriceInput})) {
            navigator.close();
        }
    });

    return (
        <BottomSheet
            title={t('price.title')}
            onClose={navigator.requestClose}
            footerError={error}
            footer={<PrimaryButton title={t('common:actions.save')} busy={isPending} onPress={savePrice} />}>
            <ListCard>
                <DishRow order={order} items={items} />
            </ListCard>
            <FormMoneyField
                control={control}
                name="unitPriceCents"
                label={t('item.price')}
                hint={t('price.hint')}
                compact={false}
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={savePrice}
            />
        </BottomSheet>
    );
}
