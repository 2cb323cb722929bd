import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Banner} from '../../../components/feedback/Banner';
import {Icon} from '../../../components/Icon';
import {IconLabel} from '../../../components/IconLabel';
import {IconTile} from '../../../components/IconTile';
import {ListCard} from '../../../components/layout/ListCard';
import {ListItem} from '../../../components/layout/ListItem';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import type {PayLinkProvider, PaymentDetails} from '../../../definitions/api';
import {hasPaymentMethod} from '../../../entities/ledger';
import {removeWalletMask} from '../../../entities/paymentMasks';
import {buildEpcPayload, buildPayLink, findBankAccount, type Transfer} from '../../../entities/transfer';
import {useCurrentGroup} from '../../../hooks/useCurrentGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useNavigator} from '../../../hooks/useNavigator';
import {BankAccountRows} from '../BankAccountRows';
import {CopyRow} from '../CopyRow';
import {payLinkProviderNames, walletProviderNames} from '../providerNames';
import {CopyAmountRow} from './CopyAmountRow';
import {QrCodeCard} from './QrCodeCard';

interface PaymentMethodsProps {
    name: string;
    details: PaymentDetails;
    amountCents: number;
}

export function PaymentMethods({name, details, amountCents}: PaymentMethodsProps): ReactElement {
    const {t} = useTranslation('ledger');
    const reference = t('pay.referenceText', {group: useCurrentGroup().name, name: useCurrentUser().displayName});
    if (!hasPaymentMethod(details)) {
        return <Banner icon="banknote" title={t('pay.noDetails.title')} message={t('pay.noDetails.message', {name})} />;
    }
    const {payLinkProvider, payLinkUrl, walletProvider, walletAlias} = details;
    const account = findBankAccount(details);
    const transfer = {amountCents, reference};
    return (
        <>
            {account && <QrCodeCard payload={buildEpcPayload(account, transfer)} />}
            {(payLinkUrl !== null || walletAlias !== null) && (
                <ListCard>
                    {payLinkProvider && payLinkUrl && (
                        <PayLinkRow provider={payLinkProvider} url={payLinkUrl} transfer={transfer} />
                    )}
                    {walletProvider && walletAlias && (
                        <CopyRow
                            icon="smartphone-nfc"
                            label={walletProviderNames[walletProvider]}
                            text={walletAlias}
                            clipboardText={removeWalletMask(walletAlias)}
                        />
                    )}
                    {!account && <CopyAmountRow cents={amountCents} />}
                </ListCard>
            )}
            {account && (
                <>
                    <SectionHeader title={t('pay.bankTransfer')} />
                    <ListCard>
                        <BankAccountRows account={account} />
                        <CopyAmountRow cents={amountCents} />
                        <CopyRow label={t('pay.reference')} text={reference} />
                    </ListCard>
                </>
            )}
            <IconLabel centered icon="lock" text={t('pay.privacy', {name})} />
        </>
    );
}

function PayLinkRow({
    provider,
    url,
    transfer,
}: {
    provider: PayLinkProvider;
    url: string;
    transfer: Transfer;
}): ReactElement {
    const {t} = useTranslation('ledger');
    const navigator = useNavigator();
    const openPayLink = (): Promise<void> =>
        Linking.openURL(buildPayLink(provider, url, transfer)).catch(() =>
            navigator.showSnackbar({message: t('pay.linkFailed')}),
        );
    return (
        <ListItem
            role="link"
            leading={<IconTile icon="link" />}
            title={t('pay.withProvider', {provider: payLinkProviderNames[provider]})}
            subtitle={url.replace('https://', '')}
            trailing={<Icon name="external-link" color="accentText" />}
            chevron={false}
            onPress={openPayLink}
        />
    );
}
