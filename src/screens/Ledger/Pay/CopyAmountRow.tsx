import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatPlainAmount} from '../../../entities/money';
import {useFormatters} from '../../../hooks/useFormatters';
import {getLocale} from '../../../locales/createFormatters';
import {CopyRow} from '../CopyRow';

export function CopyAmountRow({cents}: {cents: number}): ReactElement {
    const {t, i18n} = useTranslation('ledger');
    const {formatAmount} = useFormatters();
    return (
        <CopyRow
            label={t('pay.amount')}
            text={formatAmount(cents)}
            clipboardText={formatPlainAmount(cents, getLocale(i18n.language))}
        />
    );
}
