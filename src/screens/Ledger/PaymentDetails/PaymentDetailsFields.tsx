import type {ReactElement, ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '../../../components/forms/FormTextField';
import {SelectField} from '../../../components/forms/SelectField';
import {Card} from '../../../components/layout/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {getIbanMask, getWalletMask} from '../../../entities/paymentMasks';
import {payLinkProviderNames, walletProviderNames} from '../providerNames';
import {NO_PROVIDER, type PaymentDetailsControl} from './paymentDetailsForm';

const PROVIDER_NAMES = {payLinkProvider: payLinkProviderNames, walletProvider: walletProviderNames};

export function PaymentDetailsFields({control}: {control: PaymentDetailsControl}): ReactElement {
    const {t} = useTranslation('ledger');
    const fieldProps = {control, autoCorrect: false, spellCheck: false, enterKeyHint: 'done'} as const;
    return (
        <>
            <SectionHeader title={t('details.bank')} trailing={t('details.bankHint')} />
            <Card>
                <FormTextField
                    {...fieldProps}
                    name="accountHolder"
                    label={t('details.accountHolder')}
                    hint={t('details.accountHolderHint')}
                    autoCapitalize="words"
                    autoComplete="name"
                />
                <FormTextField
                    {...fieldProps}
                    name="iban"
                    label={t('details.iban')}
                    mask={getIbanMask}
                    autoCapitalize="characters"
                    autoComplete="off"
                />
            </Card>
            <SectionHeader title={t('details.otherMethods')} />
            <ProviderCard control={control} name="payLinkProvider">
                <FormTextField
                    {...fieldProps}
                    name="payLinkHandle"
                    label={t('details.payLinkHandle')}
                    hint={t('details.payLinkHint')}
                    keyboardType="url"
                    autoCapitalize="none"
                    autoComplete="off"
                />
            </ProviderCard>
            <ProviderCard control={control} name="walletProvider">
                <FormTextField
                    {...fieldProps}
                    name="walletAlias"
                    label={t('details.walletAlias')}
                    mask={getWalletMask}
                    keyboardType="numbers-and-punctuation"
                    autoCapitalize="none"
                    autoComplete="tel"
                />
            </ProviderCard>
        </>
    );
}

interface ProviderCardProps {
    control: PaymentDetailsControl;
    name: keyof typeof PROVIDER_NAMES;
    /** The field that appears once a provider is chosen. */
    children: ReactNode;
}

function ProviderCard({control, name, children}: ProviderCardProps): ReactElement {
    const {t} = useTranslation('ledger');
    const {field} = useController({control, name});
    const options = Object.entries({[NO_PROVIDER]: t('details.noProvider'), ...PROVIDER_NAMES[name]}).map(
        ([value, label]) => ({value, label}),
    );
    return (
        <Card>
            <SelectField label={t(`details.${name}`)} options={options} value={field.value} onChange={field.onChange} />
            {field.value !== NO_PROVIDER && children}
        </Card>
    );
}
