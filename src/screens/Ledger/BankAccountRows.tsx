import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Divider} from '../../components/layout/Divider';
import {formatIban} from '../../entities/paymentMasks';
import type {BankAccount} from '../../entities/transfer';
import {CopyRow} from './CopyRow';

export function BankAccountRows({account: {accountHolder, iban}}: {account: BankAccount}): ReactElement {
    const {t} = useTranslation('ledger');
    return (
        <>
            <CopyRow label={t('details.accountHolder')} text={accountHolder} />
            <Divider />
            <CopyRow label={t('details.iban')} text={formatIban(iban)} clipboardText={iban} />
        </>
    );
}
