import type {Balance, MemberProfile, PaymentDetails, PaymentRequest} from '../../../src/definitions/api';
import {advanceTimers} from '../../../test/device';
import {paymentDetails} from '../../../test/ledgerFactories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server/InMemoryServer';
import {requireFound} from '../../../test/server/routing';

const POLL_INTERVAL_MS = 4100;

export function setProfileRoute(server: InMemoryServer, details: PaymentDetails | null) {
    server.setRoute('GET /groups/:groupId/members/:userId', ({params}): MemberProfile => {
        const {id, displayName} = requireFound(server.state.users.find(user => user.id === params.userId));
        const balanceCents = server.state.balances.balances.find(({userId}) => userId === id)?.amountCents ?? 0;
        return {id, displayName, role: 'member', balanceCents, paymentDetails: balanceCents < 0 ? details : null};
    });
}

export function createLedgerServer(balances: Balance[], paymentRequests: PaymentRequest[] = []) {
    const server = new InMemoryServer({balances: {balances, paymentRequests}});
    setProfileRoute(server, paymentDetails);
    return server;
}

export function setLedger(server: InMemoryServer, balances: Balance[], paymentRequests: PaymentRequest[] = []) {
    server.state.balances = {balances, paymentRequests};
    server.updateToday({ledgerRevision: server.state.today.ledgerRevision + 1});
}

/** Opens Mia's Ledger. */
export function openLedger(balances: Balance[], paymentRequests: PaymentRequest[] = []) {
    return renderApp({server: createLedgerServer(balances, paymentRequests), link: '/ledger'});
}

export function waitForPoll() {
    return advanceTimers(POLL_INTERVAL_MS);
}
