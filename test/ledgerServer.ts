import type {Balance, MemberProfile, PaymentDetails, PaymentRequest} from '../src/definitions/api';
import {paymentDetails} from './ledgerFactories';
import {renderApp} from './renderApp';
import {InMemoryServer} from './server/InMemoryServer';
import {requireFound} from './server/routing';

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
