import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ToggleRow} from '../../../components/controls/ToggleRow';
import {Field} from '../../../components/forms/Field';
import {ListCard} from '../../../components/layout/ListCard';
import type {Order} from '../../../definitions/api';
import {useOtherOrdererName} from '../useOtherOrdererName';

interface AlreadyPaidQuestionProps {
    order: Order;
    /** Has no default, because the answer decides who is reimbursed. */
    value: boolean | undefined;
    onChange: (alreadyPaid: boolean) => void;
    hasError: boolean;
}

export function AlreadyPaidQuestion({order, value, onChange, hasError}: AlreadyPaidQuestionProps): ReactElement {
    const {t} = useTranslation('order');
    const name = useOtherOrdererName(order);
    const question = name ? t('handover.paidQuestion', {name}) : t('handover.ownPaidQuestion');
    return (
        <Field label={question} error={hasError ? t('handover.paidRequired') : undefined}>
            <ListCard role="radiogroup" aria-label={question}>
                <ToggleRow
                    type="radio"
                    title={t('handover.paid')}
                    subtitle={name ? t('handover.paidHint', {name}) : t('handover.ownPaidHint')}
                    checked={value === true}
                    onChange={() => onChange(true)}
                />
                <ToggleRow
                    type="radio"
                    title={t('handover.unpaid')}
                    subtitle={t('handover.unpaidHint')}
                    checked={value === false}
                    onChange={() => onChange(false)}
                />
            </ListCard>
        </Field>
    );
}
