import {jonas, mia} from '../../../test/factories';
import {buildBalance, paymentDetails} from '../../../test/ledgerFactories';
import {createLedgerServer, openLedger} from '../../../test/ledgerServer';
import {fillField, overlay, pressButton, pressTopBarButton, visibleScreen} from '../../../test/navigation';
import {renderApp} from '../../../test/renderApp';
import {selectOption} from '../../../test/selectOption';

async function openFromPrompt() {
    const {server} = await openLedger([buildBalance(jonas, 600)]);
    await pressButton(/Add payment details/);
    return server;
}

test('stops prompting a creditor once they have saved a bank account', async () => {
    await openFromPrompt();

    await fillField('Account holder', 'Mia Keller');
    await fillField('IBAN', 'NL91ABNA0417164300');
    await pressButton('Save');

    await visibleScreen.findByText('Balances');
    expect(visibleScreen.queryByText('Add payment details')).toBeNull();
});

test('does not prompt a user who is owed nothing', async () => {
    await openLedger([buildBalance(jonas, -600)]);

    await visibleScreen.findByText('Balances');
    expect(visibleScreen.queryByText('Add payment details')).toBeNull();
});

test('saves a wallet with its masked phone number', async () => {
    const server = await openFromPrompt();

    await selectOption('Instant wallet', 'Bizum');
    await fillField('Phone number or alias', '+34612345678');
    await pressButton('Save');

    expect(server.getRequestBodies('PATCH /me')).toMatchObject([
        {walletProvider: 'bizum', walletAlias: '+34 612 345 678'},
    ]);
});

test('requires a user name for the chosen link provider', async () => {
    await openFromPrompt();

    await selectOption('Payment link', 'PayPal');
    await pressButton('Save');

    expect(await visibleScreen.findByText('Fill this in')).toBeOnTheScreen();
});

test('removes the link when no provider is chosen', async () => {
    const server = createLedgerServer([buildBalance(jonas, 600)]);
    server.state.users = [jonas, {...mia, ...paymentDetails}];
    await renderApp({server, link: '/ledger'});
    await pressButton(/Payment details/);

    await selectOption('Payment link', 'None');
    await pressButton('Save');

    expect(server.getRequestBodies('PATCH /me')).toMatchObject([
        {payLinkProvider: null, payLinkHandle: null, walletProvider: 'wero'},
    ]);
});

test('keeps a refused IBAN and says why', async () => {
    (await openFromPrompt()).setRouteError('PATCH /me', 422, 'iban_invalid');

    await fillField('IBAN', 'DE89370400440532013001');
    await pressButton('Save');

    expect(await visibleScreen.findByText(/That isn’t a valid IBAN/)).toBeOnTheScreen();
    expect(visibleScreen.getByLabelText('IBAN')).toHaveDisplayValue('DE89 3704 0044 0532 0130 01');
});

test('asks before discarding typed details', async () => {
    await openFromPrompt();
    await fillField('IBAN', 'DE89');

    await pressTopBarButton('Close');

    expect(await overlay.findByRole('button', {name: /Discard/})).toBeOnTheScreen();
});
