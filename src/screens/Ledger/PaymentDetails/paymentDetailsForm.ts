import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {createOptionalTextSchema} from '../../../components/forms/fieldSchemas';
import type {PayLinkProvider, PaymentDetails, WalletProvider} from '../../../definitions/api';
import {formatIban} from '../../../entities/paymentMasks';
import type {RequestErrorCode} from '../../../entities/RequestError';
import {i18n} from '../../../locales';
import {limits} from '../../../services/api/generated/limits';

export const NO_PROVIDER = 'none';

const getRequiredMessage = (): string => i18n.t('validation.required');

export const paymentDetailsSchema = z
    .object({
        accountHolder: createOptionalTextSchema(limits.accountHolderLength),
        iban: createOptionalTextSchema(limits.nameLength),
        payLinkProvider: z.custom<PayLinkProvider | typeof NO_PROVIDER>(),
        payLinkHandle: createOptionalTextSchema(limits.noteLength),
        walletProvider: z.custom<WalletProvider | typeof NO_PROVIDER>(),
        walletAlias: createOptionalTextSchema(limits.nameLength),
    })
    .refine(({payLinkProvider, payLinkHandle}) => payLinkProvider === NO_PROVIDER || payLinkHandle, {
        path: ['payLinkHandle'],
        error: getRequiredMessage,
    })
    .refine(({walletProvider, walletAlias}) => walletProvider === NO_PROVIDER || walletAlias, {
        path: ['walletAlias'],
        error: getRequiredMessage,
    })
    .transform(({payLinkProvider, walletProvider, ...values}) => ({
        ...values,
        ...(payLinkProvider === NO_PROVIDER ? {payLinkProvider: null, payLinkHandle: null} : {payLinkProvider}),
        ...(walletProvider === NO_PROVIDER ? {walletProvider: null, walletAlias: null} : {walletProvider}),
    }));

type PaymentDetailsValues = z.input<typeof paymentDetailsSchema>;

export type PaymentDetailsControl = Control<PaymentDetailsValues, unknown, z.output<typeof paymentDetailsSchema>>;

/** The rules that only the server checks. */
export const fieldsByErrorCode: Partial<Record<RequestErrorCode, keyof PaymentDetailsValues>> = {
    account_holder_required: 'accountHolder',
    iban_invalid: 'iban',
    pay_link_invalid: 'payLinkHandle',
};

export function getDefaultValues(details: PaymentDetails): PaymentDetailsValues {
    return {
        accountHolder: details.accountHolder ?? '',
        iban: formatIban(details.iban ?? ''),
        payLinkProvider: details.payLinkProvider ?? NO_PROVIDER,
        payLinkHandle: details.payLinkHandle ?? '',
        walletProvider: details.walletProvider ?? NO_PROVIDER,
        walletAlias: details.walletAlias ?? '',
    };
}
