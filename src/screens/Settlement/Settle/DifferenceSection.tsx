import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../../components/AppText';
import {CompactButton} from '../../../components/buttons/CompactButton';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {TextField} from '../../../components/forms/TextField';
import {CardSection} from '../../../components/layout/CardSection';
import {LabeledAmount} from '../../../components/money/LabeledAmount';
import {getRemainingDifferenceCents, isChargingMissingItems, isTipOmitted} from '../../../entities/bill';
import {useFormatters} from '../../../hooks/useFormatters';
import {useAppTheme} from '../../../styles/useAppTheme';
import {limits} from '../../../services/api/generated/limits';
import {AmountWithControl} from './AmountWithControl';
import type {SettleDraft, SettleForm} from './settleForm';

const DIFF_MODES = ['split', 'explain'] as const;
const AS_USER_EDIT = {shouldDirty: true, shouldValidate: true};

interface DifferenceProps {
    form: SettleForm;
    draft: SettleDraft;
}

export function DifferenceSection({form, draft}: DifferenceProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    // Retro's warning colour is also the colour of a selected segment.
    const tone = useAppTheme().isPixelated ? 'accent' : 'warning';
    const {field: note, fieldState} = useController({control: form.control, name: 'diffNote'});
    const {differenceCents} = draft.bill;
    const amount = formatAmount(Math.abs(differenceCents));
    return (
        <CardSection tone={tone} gap="md">
            <AmountWithControl
                amount={<LabeledAmount label={t('difference.label')} cents={differenceCents} color="warning" signed />}>
                <SegmentedControl
                    label={t('difference.label')}
                    options={DIFF_MODES.map(value => ({value, label: t(`difference.modes.${value}`)}))}
                    value={draft.terms.diffMode}
                    onChange={diffMode => form.setValue('diffMode', diffMode, AS_USER_EDIT)}
                />
            </AmountWithControl>
            <DifferenceCause form={form} draft={draft} />
            {draft.diffNote !== null && (
                <TextField
                    ref={note.ref}
                    multiline
                    label={t('difference.note')}
                    hint={t(differenceCents > 0 ? 'difference.youCover' : 'difference.youKeep', {amount})}
                    counterLimit={limits.noteLength}
                    value={draft.diffNote}
                    onChangeText={note.onChange}
                    error={fieldState.error?.message}
                />
            )}
        </CardSection>
    );
}

/** Names a likely cause of the difference, and offers the change of the form that resolves it. */
function DifferenceCause({form, draft: {bill}}: DifferenceProps): ReactElement | null {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const setAmount = (name: 'receiptTotalCents' | 'serviceFeeCents', cents: number): void =>
        form.setValue(name, formatAmount(cents), AS_USER_EDIT);

    if (isTipOmitted(bill)) {
        return (
            <Suggestion
                message={t('difference.tipQuestion')}
                actionTitle={t('difference.addTip', {amount: formatAmount(bill.tipCents)})}
                onPress={() => setAmount('receiptTotalCents', bill.totalCents + bill.tipCents)}
            />
        );
    }
    if (!isChargingMissingItems(bill)) {
        return null;
    }
    const remainingCents = getRemainingDifferenceCents(bill);
    const inexactKey = remainingCents > 0 ? 'difference.missingItemsAndMore' : 'difference.missingItemsInPart';
    const messageKey = bill.differenceCents === bill.missingItemsCents ? 'difference.missingItems' : inexactKey;
    return (
        <Suggestion
            message={t(messageKey, {amount: formatAmount(bill.missingItemsCents)})}
            actionTitle={
                remainingCents > 0 ? t('difference.moveToService', {amount: formatAmount(remainingCents)}) : undefined
            }
            onPress={() => setAmount('serviceFeeCents', bill.serviceFeeCents + remainingCents)}
        />
    );
}

interface SuggestionProps {
    message: string;
    actionTitle?: string;
    onPress: () => void;
}

function Suggestion({message, actionTitle, onPress}: SuggestionProps): ReactElement {
    return (
        <>
            <AppText aria-live="polite" variant="label" color="warning">
                {message}
            </AppText>
            {actionTitle ? (
                <CompactButton variant="surface" tone="warning" title={actionTitle} onPress={onPress} />
            ) : null}
        </>
    );
}
