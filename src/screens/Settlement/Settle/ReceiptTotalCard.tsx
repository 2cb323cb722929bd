import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/buttons/IconButton';
import {FieldError} from '../../../components/forms/FieldError';
import {FormMoneyField} from '../../../components/forms/FormMoneyField';
import {CardSection} from '../../../components/layout/CardSection';
import {ListCard} from '../../../components/layout/ListCard';
import {Row} from '../../../components/layout/Row';
import {SecondaryContent} from '../../../components/layout/SecondaryContent';
import {Stack} from '../../../components/layout/Stack';
import type {Order} from '../../../definitions/api';
import {useFormatters} from '../../../hooks/useFormatters';
import {ReceiptsRow} from '../Receipts/ReceiptsRow';
import {useAddReceipt} from '../Receipts/useAddReceipt';
import {DifferenceSection} from './DifferenceSection';
import type {SettleDraft, SettleForm} from './settleForm';

const MIN_LABEL_WIDTH = 140;
const FIELD_WIDTH = 92;

interface ReceiptTotalCardProps {
    order: Order;
    form: SettleForm;
    draft?: SettleDraft;
}

export function ReceiptTotalCard({order, form, draft}: ReceiptTotalCardProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const {fontScale} = useWindowDimensions();
    const {control} = form;
    const errorMessage = useFormState({control}).errors.receiptTotalCents?.message;
    const [addReceipt, isUploading] = useAddReceipt(order);
    const label = t('receiptTotal.label');
    return (
        <ListCard>
            <CardSection>
                <Row wrap justify="flex-end">
                    <Stack grow gap="none" minWidth={MIN_LABEL_WIDTH * fontScale}>
                        <AppText variant="bodyStrong">{label}</AppText>
                        <SecondaryContent>
                            {draft &&
                                t(
                                    draft.bill.receiptTotalCents === null
                                        ? 'receiptTotal.optional'
                                        : 'receiptTotal.expected',
                                    {amount: formatAmount(draft.bill.expectedTotalCents)},
                                )}
                        </SecondaryContent>
                    </Stack>
                    <Row>
                        <IconButton
                            icon="camera"
                            variant="soft"
                            label={t('receipts.add')}
                            busy={isUploading}
                            onPress={addReceipt}
                        />
                        <Stack style={{width: FIELD_WIDTH * fontScale}}>
                            <FormMoneyField
                                control={control}
                                name="receiptTotalCents"
                                label={label}

                                hideLabel
                                hideErrorMessage
                            />
                        </Stack>
                    </Row>
                </Row>
                {errorMessage ? <FieldError message={errorMessage} /> : null}
            </CardSection>
            {draft && draft.bill.differenceCents !== 0 && <DifferenceSection form={form} draft={draft} />}
            {order.receipts.length > 0 && <ReceiptsRow order={order} />}
        </ListCard>
    );
}
