import {applyOperation} from '../../src/entities/applyOperation';
import {
    buildOrder,
    buildOrderItem,
    buildPoll,
    buildPollOption,
    buildToday,
    GROUP_ID,
    jonas,
    mia,
} from '../../test/factories';

const votedOption = buildPollOption({voterIds: [mia.id], volunteerId: mia.id});
const emptyOption = buildPollOption();
const otherMemberOption = buildPollOption({voterIds: [jonas.id], volunteerId: jonas.id});
const poll = buildPoll({options: [votedOption, emptyOption, otherMemberOption]});
const ownItem = buildOrderItem();
const otherMemberItem = buildOrderItem({userId: jonas.id});
const order = buildOrder({items: [ownItem, otherMemberItem]});
const lockedOrder = buildOrder({status: 'locked', items: [buildOrderItem()]});
const today = buildToday({poll, orders: [order, lockedOrder]});
const dish = {menuItemId: null, name: 'Soup', dishNumber: null, unitPriceCents: 600};

const OPERATIONS = {
    addVote: {type: 'add_vote', optionId: emptyOption.id},
    removeVote: {type: 'remove_vote', optionId: votedOption.id},
    restoreVolunteer: {type: 'restore_volunteer', optionId: emptyOption.id},
    optOut: {type: 'set_opt_out', date: today.date, optedOut: true},
    optIn: {type: 'set_opt_out', date: today.date, optedOut: false},
    addItem: {type: 'add_item', orderId: order.id, quantity: 2},
    updateItem: {type: 'update_item', orderId: order.id, itemId: ownItem.id, quantity: 3, note: 'Hot'},
    removeItem: {type: 'remove_item', orderId: order.id, itemId: ownItem.id},
};

function applyOwnOperation(operation, initialToday = today) {
    return applyOperation(initialToday, {
        clientId: 'client-id',
        userId: mia.id,
        op: {groupId: GROUP_ID, ...operation},
        dish,
    });
}

function listVoterIds(result) {
    return result.poll.options.map(option => option.voterIds);
}

test('a vote replaces the user’s previous vote in single mode', () => {
    expect(listVoterIds(applyOwnOperation(OPERATIONS.addVote))).toEqual([[], [mia.id], [jonas.id]]);
});

test('a vote keeps the user’s other votes in multi mode', () => {
    const result = applyOwnOperation(OPERATIONS.addVote, {...today, poll: {...poll, voteMode: 'multi'}});

    expect(listVoterIds(result)).toEqual([[mia.id], [mia.id], [jonas.id]]);
});

test('removing a vote keeps the volunteer', () => {
    expect(applyOwnOperation(OPERATIONS.removeVote).poll.options[0]).toMatchObject({voterIds: [], volunteerId: mia.id});
});

test('restoring a volunteer sets the user on the option', () => {
    expect(applyOwnOperation(OPERATIONS.restoreVolunteer).poll.options[1].volunteerId).toBe(mia.id);
});

test('a day opt-out removes only the user’s votes, volunteering and items of collecting orders', () => {
    expect(applyOwnOperation(OPERATIONS.optOut)).toMatchObject({
        optedOutUserIds: [mia.id],
        poll: {options: [{voterIds: [], volunteerId: null}, emptyOption, otherMemberOption]},
        orders: [{items: [otherMemberItem]}, lockedOrder],
    });
});

test('an order opt-out changes only that order', () => {
    expect(applyOwnOperation({...OPERATIONS.optOut, orderId: order.id})).toEqual({
        ...today,
        orders: [{...order, optedOutUserIds: [mia.id], items: [otherMemberItem]}, lockedOrder],
    });
});

test.each(['addVote', 'restoreVolunteer', 'addItem', 'optIn'])('%s ends the user’s day opt-out', name => {
    const result = applyOwnOperation(OPERATIONS[name], {...today, optedOutUserIds: [jonas.id, mia.id]});

    expect(result.optedOutUserIds).toEqual([jonas.id]);
});

test('an added item has the client id as its id', () => {
    const expectedItem = {...dish, id: 'client-id', userId: mia.id, quantity: 2, note: null, arrivedQuantity: null};

    expect(applyOwnOperation(OPERATIONS.addItem).orders[0].items).toEqual([ownItem, otherMemberItem, expectedItem]);
});

test('an updated item keeps its index', () => {
    const expectedItem = {...ownItem, ...dish, quantity: 3, note: 'Hot'};

    expect(applyOwnOperation(OPERATIONS.updateItem).orders[0].items).toEqual([expectedItem, otherMemberItem]);
});

test('removing an item keeps the other items', () => {
    expect(applyOwnOperation(OPERATIONS.removeItem).orders[0].items).toEqual([otherMemberItem]);
});

test.each(Object.keys(OPERATIONS))('%s is idempotent', name => {
    const result = applyOwnOperation(OPERATIONS[name]);

    expect(applyOwnOperation(OPERATIONS[name], result)).toEqual(result);
});

test.each([
    ['a vote for an unknown option', {...OPERATIONS.addVote, optionId: 'unknown-id'}],
    ['a second volunteer', {...OPERATIONS.restoreVolunteer, optionId: otherMemberOption.id}],
    ['an opt-out of another date', {...OPERATIONS.optOut, date: '2027-01-11'}],
    ['an opt-out of a locked order', {...OPERATIONS.optOut, orderId: lockedOrder.id}],
    ['an item for a locked order', {...OPERATIONS.addItem, orderId: lockedOrder.id}],
])('%s has no effect', (_description, operation) => {
    expect(applyOwnOperation(operation)).toBe(today);
});

test.each(['addVote', 'removeVote', 'restoreVolunteer', 'optOut'])('%s does not change a closed poll', name => {
    const closedPoll = {...poll, status: 'closed'};

    expect(applyOwnOperation(OPERATIONS[name], {...today, poll: closedPoll}).poll).toBe(closedPoll);
});
