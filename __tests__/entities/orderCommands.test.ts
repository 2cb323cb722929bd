import {listOrderCommands} from '../../src/entities/orderCommands';
import {buildOrder} from '../../test/factories';

const member = {isOrderer: false, isAdmin: false, isActiveMember: true};
const viewers = {member, admin: {...member, isAdmin: true}, orderer: {...member, isOrderer: true}};
const statuses = ['collecting', 'locked', 'ordered', 'delivered', 'settled', 'cancelled'] as const;
const unsettledStatuses = statuses.slice(0, 4);

test.each([
    ['orderer', 'cancel', unsettledStatuses],
    ['admin', 'cancel', ['collecting', 'locked']],
    ['member', 'cancel', []],
    ['orderer', 'offerHandover', unsettledStatuses],
    ['admin', 'offerHandover', unsettledStatuses],
    ['member', 'offerHandover', []],
    ['orderer', 'editFees', unsettledStatuses],
    ['admin', 'editFees', []],
    ['orderer', 'extend', ['collecting']],
    ['orderer', 'reopen', ['locked']],
] as const)('the %s can %s in %j', (role, command, expectedStatuses) => {
    const allowedStatuses = statuses.filter(status =>
        listOrderCommands(buildOrder({status}), status, viewers[role]).includes(command),
    );

    expect(allowedStatuses).toEqual(expectedStatuses);
});
