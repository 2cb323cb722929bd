import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../../components/Amount';
import {AppText} from '../../../components/AppText';
import type {ButtonProps} from '../../../components/buttons/LabeledButton';
import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {QuantityStepper} from '../../../components/controls/QuantityStepper';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import {BottomSheet} from '../../../components/overlays/BottomSheet';
import type {Order, PreviousItem} from '../../../definitions/api';
import type {ItemDraft} from '../../../entities/itemDraft';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowLayout} from '../../../hooks/useIsNarrowLayout';
import {useMenuQuery} from '../../../hooks/useMenuQuery';
import {useNavigator} from '../../../hooks/useNavigator';
import {limits} from '../../../services/api/generated/limits';
import {useOtherOrdererName} from '../useOtherOrdererName';
import {type ItemControl, itemSchema} from './itemSchema';

interface ItemFormProps {
    order: Order;
    draft: ItemDraft;
    submitTitle: string;
    onSubmit: (item: PreviousItem) => unknown;
    error?: string;
    disabled?: boolean;
    /** Further controls, below the fields. */
    children?: ReactNode;
}

/** The sheet that adds or edits an item: its quantity and note, and the name and price of a custom item. */
export function ItemForm({
    order,
    draft,
    submitTitle,
    onSubmit,
    error,
    disabled,
    children,
}: ItemFormProps): ReactElement {
    const {t} = useTranslation('order');
    const {formatAmount} = useFormatters();
    const navigator = useNavigator();
    const ordererName = useOtherOrdererName(order);
    const {control, handleSubmit, formState, setFocus} = useForm({
        resolver: zodResolver(itemSchema),
        defaultValues: {
            name: draft.name,
            unitPriceCents: draft.unitPriceCents === null ? '' : formatAmount(draft.unitPriceCents),
            quantity: draft.quantity,
            note: draft.note ?? '',
        },
    });
    const {dirtyFields, isSubmitting} = formState;
    useDiscardConfirmation(Boolean(dirtyFields.name || dirtyFields.unitPriceCents || dirtyFields.note));
    const isCustom = draft.menuItemId === null;
    const label = isCustom ? t('menu.customItem') : draft.name;
    const submitForm = handleSubmit(values => onSubmit({...draft, ...values}));
    return (
        <BottomSheet
            {...(isCustom ? {title: label} : {label, cuisine: order.restaurant.cuisine})}
            onClose={navigator.requestClose}
            footerError={error}
            footer={
                <ItemFooter
                    control={control}
                    dishName={label}
                    title={submitTitle}
                    busy={isSubmitting}
                    disabled={disabled}
                    onPress={submitForm}
                />
            }>
            {isCustom ? (
                <CustomItemFields control={control} isNew={draft.name === ''} setFocus={setFocus} />
            ) : (
                <DishHeading order={order} draft={draft} />
            )}
            <FormTextField
                control={control}
                name="note"
                multiline
                label={t('item.note')}
                placeholder={t('item.notePlaceholder')}
                counterLimit={limits.noteLength}
                hint={ordererName ? t('item.noteHint', {name: ordererName}) : t('item.noteHintWithoutName')}
            />
            {children}
        </BottomSheet>
    );
}

function DishHeading({order, draft}: Pick<ItemFormProps, 'order' | 'draft'>): ReactElement {
    const {t} = useTranslation('order');
    const category = useMenuQuery(order.restaurant.id).currentData?.find(({id}) => id === draft.menuItemId)?.category;
    const details = [draft.dishNumber && t('dishNumber', {number: draft.dishNumber}), category, order.restaurant.name];
    return (
        <Stack gap="none">
            <Row wrap justify="space-between">
                <AppText role="heading" variant="title">
                    {draft.name}
                </AppText>
                <Amount variant="title" cents={draft.unitPriceCents ?? 0} />
            </Row>
            <SecondaryContent>{details.filter(Boolean).join(' · ')}</SecondaryContent>
        </Stack>
    );
}

interface CustomItemFieldsProps {
    control: ItemControl;
    isNew: boolean;
    setFocus: (name: 'unitPriceCents' | 'note') => void;
}

function CustomItemFields({control, isNew, setFocus}: CustomItemFieldsProps): ReactElement {
    const {t} = useTranslation('order');
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                label={t('item.name')}
                autoFocus={isNew}
                autoComplete="off"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('unitPriceCents')}
            />
            <FormMoneyField
                control={control}
                name="unitPriceCents"
                label={t('item.price')}
                compact={false}
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('note')}
            />
        </>
    );
}

interface ItemFooterProps extends ButtonProps {
    control: ItemControl;
    dishName: string;
}

function ItemFooter({control, dishName, ...buttonProps}: ItemFooterProps): ReactElement {
    const {formatAmount} = useFormatters();
    const isNarrow = useIsNarrowLayout();
    const {field: quantity} = useController({control, name: 'quantity'});
    const price = itemSchema.shape.unitPriceCents.safeParse(useWatch({control, name: 'unitPriceCents'}));
    return (
        <Row wrap gap="md" justify="center">
            <QuantityStepper
                large
                label={dishName}
                value={quantity.value}
                min={1}
                max={limits.quantity}
                onChange={quantity.onChange}
            />
            <PrimaryButton
                {...buttonProps}
                grow
                amount={price.success && !isNarrow ? formatAmount(price.data * quantity.value) : undefined}
            />
        </Row>
    );
}
