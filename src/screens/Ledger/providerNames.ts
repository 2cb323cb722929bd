/** Brand names, which are the same in every language. */
import type {PayLinkProvider, WalletProvider} from '../../definitions/api';

export const payLinkProviderNames: Record<PayLinkProvider, string> = {
    paypal: 'PayPal',
    revolut: 'Revolut',
    bunq: 'bunq',
    wise: 'Wise',
};

export const walletProviderNames: Record<WalletProvider, string> = {
    wero: 'Wero',
    bizum: 'Bizum',
    satispay: 'Satispay',
    bancomat_pay: 'Bancomat Pay',
};
