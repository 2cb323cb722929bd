import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {PrimaryButton} from '../../../components/buttons/PrimaryButton';
import {FormTextField} from '../../../components/forms/FormTextField';
import {SelectField} from '../../../components/forms/SelectField';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import type {Order, UserSummary} from '../../../definitions/api';
import {getCorrectedShareCents} from '../../../entities/corrections';
import {useApiMutation} from '../../../hooks/useApiMutation';
import {useDiscardConfirmation} from '../../../hooks/useDiscardConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNavigator} from '../../../hooks/useNavigator';
import {useUserNames} from '../../../hooks/useUserNames';
import {api} from '../../../services/api/api';
import {limits} from '../../../services/api/generated/limits';
import {
    amountSchema,
    applyDirection,
    type CorrectionForm,
    type CorrectionOutput,
    correctionSchema,
} from './correctionForm';
import {MissingItemChoices} from './MissingItemChoices';
import {SignedAmountField} from './SignedAmountField';

const EMPTY_VALUES = {itemId: null, direction: 'refund', amountCents: '', note: ''} as const;

interface CorrectionEditorProps {
    order: Order;
    members: UserSummary[];
    defaultUserId: string;
}

export function CorrectionEditor({order, members, defaultUserId}: CorrectionEditorProps): ReactElement {
    const {t} = useTranslation('settlement');
    const {getName, getFullName} = useUserNames(members);
    const navigator = useNavigator();
    const [clientId] = useState(() => createUuid());
    const form = useForm({
        resolver: zodResolver(correctionSchema),
        defaultValues: {...EMPTY_VALUES, userId: defaultUserId},
    });
    const {control, formState} = form;
    const userId = useWatch({control, name: 'userId'});
    const resultHint = useResultHint(order, form, getName(userId));
    const [addCorrection, isPending] = useApiMutation(api.endpoints.addCorrection, {
        onError: message => form.setError('root', {message}),
    });
    useDiscardConfirmation(formState.isDirty);

    function selectMember(memberId: string): void {
        // The values filled in for a missing item do not apply to another member.
        const values = form.getValues('itemId') ? EMPTY_VALUES : form.getValues();
        form.reset({...values, userId: memberId}, {keepDefaultValues: true});
    }

    async function saveCorrection({direction, amountCents, ...values}: CorrectionOutput): Promise<void> {
        const correctionInput = {...values, clientId, amountCents: applyDirection(amountCents, direction)};
        if (await addCorrection({orderId: order.id, correctionInput})) {
            navigator.close();
            navigator.showSnackbar({message: t('correction.saved')});
        }
    }

    return (
        <Screen
            footer={
                <PrimaryButton
                    title={t('correction.save')}
                    busy={isPending}
                    onPress={form.handleSubmit(saveCorrection)}
                />
            }
            footerHint={resultHint}
            footerError={formState.errors.root?.message}>
            <SelectField
                label={t('correction.member')}
                options={members.map(({id}) => ({value: id, label: getFullName(id)}))}
                value={userId}
                onChange={selectMember}
            />
            <MissingItemChoices order={order} form={form} />
            <Card>
                <SignedAmountField form={form} />
                <FormTextField
                    control={control}
                    name="note"
                    label={t('correction.note')}
                    counterLimit={limits.noteLength}
                    multiline
                />
            </Card>
        </Screen>
    );
}

/** States the member's share before and after the correction. */
function useResultHint(order: Order, {control}: CorrectionForm, name: string): string {
    const {t} = useTranslation('settlement');
    const {formatAmount} = useFormatters();
    const [userId, direction, amountText] = useWatch({control, name: ['userId', 'direction', 'amountCents']});
    const cents = amountSchema.safeParse(amountText).data;
    const shareCents = getCorrectedShareCents(order, userId);
    const amount = formatAmount(shareCents);
    return cents
        ? t('correction.result', {name, amount, newAmount: formatAmount(shareCents + applyDirection(cents, direction))})
        : t('correction.current', {name, amount});
}
