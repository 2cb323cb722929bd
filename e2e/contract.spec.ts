/** The behaviour that the app's tests assume of the in-memory server, checked against it and the real server. */
import {randomUUID} from 'node:crypto';

import type {OrderItem} from '../src/definitions/api';
import {type ContractTarget, createInMemoryTarget, createRealTarget} from './support/contractTargets';
import {expect, test as baseTest} from './support/fixtures';

async function sendRequest(target: ContractTarget, path: string, body?: object, accessToken = '') {
    const response = await target.fetchPath(path, {
        method: body ? 'POST' : 'GET',
        headers: {Authorization: `Bearer ${accessToken}`, ...(body && {'Content-Type': 'application/json'})},
        body: JSON.stringify(body),
    });
    return {status: response.status, body: JSON.parse((await response.text()) || 'null')};
}

async function requestCode(target: ContractTarget, email = target.memberEmail) {
    await sendRequest(target, '/auth/code', {email, ageConfirmed: true});
    const code = await target.readCode(email);
    return {email, code, wrongCode: code === '000000' ? '000001' : '000000'};
}

async function signIn(target: ContractTarget, address?: string) {
    const {email, code} = await requestCode(target, address);
    const {accessToken, refreshToken, user} = (await sendRequest(target, '/auth/verify', {email, code})).body;
    const getToday = () => sendRequest(target, `/groups/${target.groupId}/today`, undefined, accessToken);
    const submitOperation = (op: object, clientId: string = randomUUID()) =>
        sendRequest(target, '/outbox', {clientId, op: {groupId: target.groupId, ...op}}, accessToken);
    const {body: today} = await getToday();
    return {
        user,
        refreshToken,
        today,
        getToday,
        submitOperation,
        addItem: (fields = {}, clientId?: string) =>
            submitOperation(
                {type: 'add_item', orderId: today.orders[0].id, menuItemId: target.menuItemId, quantity: 1, ...fields},
                clientId,
            ),
        listOwnItems: async () =>
            (await getToday()).body.orders[0].items.filter((item: OrderItem) => item.userId === user.id),
    };
}

const testsByServerName = {
    'in-memory server': baseTest.extend<{target: ContractTarget}>({
        target: ({}, provide) => provide(createInMemoryTarget()),
    }),
    'real server': baseTest.extend<{target: ContractTarget}>({
        target: async ({serverUrl, inbox, office}, provide) =>
            provide(await createRealTarget(serverUrl, inbox, office)),
    }),
};

for (const [serverName, test] of Object.entries(testsByServerName)) {
    test.describe(`${serverName}: sign-in`, () => {
        test('requires the age confirmation', async ({target}) => {
            const response = await sendRequest(target, '/auth/code', {email: target.memberEmail, ageConfirmed: false});

            expect(response).toMatchObject({status: 422, body: {code: 'invalid_request'}});
        });

        test('creates an account named after a new address', async ({target, emailDomain}) => {
            const {user} = await signIn(target, `nora@${emailDomain}`);

            expect(user).toMatchObject({displayName: 'nora', displayNameConfirmed: false});
        });

        test('accepts a code once', async ({target}) => {
            const {email, code} = await requestCode(target);
            await sendRequest(target, '/auth/verify', {email, code});

            const response = await sendRequest(target, '/auth/verify', {email, code});

            expect(response).toMatchObject({status: 401, body: {code: 'code_invalid'}});
        });

        test('refuses the right code after five wrong ones', async ({target}) => {
            const {email, code, wrongCode} = await requestCode(target);
            for (let attempt = 0; attempt < 5; attempt++) {
                await sendRequest(target, '/auth/verify', {email, code: wrongCode});
            }

            const response = await sendRequest(target, '/auth/verify', {email, code});

            expect(response).toMatchObject({status: 429, body: {code: 'code_attempts_exceeded'}});
        });

        test('accepts a refresh token until its successor is used', async ({target}) => {
            const {refreshToken} = await signIn(target);
            await sendRequest(target, '/auth/refresh', {refreshToken});
            const repeated = await sendRequest(target, '/auth/refresh', {refreshToken});
            await sendRequest(target, '/auth/refresh', {refreshToken: repeated.body.refreshToken});

            const replaced = await sendRequest(target, '/auth/refresh', {refreshToken});

            expect([repeated.status, replaced.status]).toEqual([200, 401]);
        });
    });

    test.describe(`${serverName}: Today`, () => {
        test('requires an access token', async ({target}) => {
            const response = await sendRequest(target, `/groups/${target.groupId}/today`);

            expect(response).toMatchObject({status: 401, body: {code: 'unauthorized'}});
        });

        test('is hidden from a non-member', async ({target, emailDomain}) => {
            const {getToday} = await signIn(target, `nora@${emailDomain}`);

            expect(await getToday()).toMatchObject({status: 404, body: {code: 'not_found'}});
        });
    });

    test.describe(`${serverName}: outbox`, () => {
        test('adds an item with the clientId as its id and the price of the menu', async ({target}) => {
            const {addItem, listOwnItems} = await signIn(target);
            const clientId = randomUUID();

            await addItem({}, clientId);

            expect(await listOwnItems()).toMatchObject([{id: clientId, name: 'Margherita', unitPriceCents: 950}]);
        });

        test('returns the revision from which Today contains the operation', async ({target}) => {
            const {addItem, getToday} = await signIn(target);

            const response = await addItem();

            expect(response.body.revision).toBe((await getToday()).body.revision);
        });

        test('accepts a replay on a locked order without a second item', async ({target}) => {
            const {addItem, listOwnItems} = await signIn(target);
            const clientId = randomUUID();
            await addItem({}, clientId);
            await target.closeLunch();

            const response = await addItem({}, clientId);

            expect(response.status).toBe(200);
            expect(await listOwnItems()).toHaveLength(1);
        });

        test('refuses a new item on a locked order', async ({target}) => {
            const {addItem} = await signIn(target);
            await target.closeLunch();

            expect(await addItem()).toMatchObject({status: 409, body: {code: 'order_locked'}});
        });

        test('refuses a quantity of 21', async ({target}) => {
            const {addItem} = await signIn(target);

            expect(await addItem({quantity: 21})).toMatchObject({status: 422, body: {code: 'invalid_request'}});
        });

        test('replaces the vote in single mode', async ({target}) => {
            const {user, today, submitOperation, getToday} = await signIn(target);

            for (const option of today.poll.options) {
                await submitOperation({type: 'add_vote', optionId: option.id});
            }

            expect((await getToday()).body.poll.options).toMatchObject([{voterIds: []}, {voterIds: [user.id]}]);
        });

        test('refuses a vote in a closed poll', async ({target}) => {
            const {today, submitOperation} = await signIn(target);
            await target.closeLunch();

            const response = await submitOperation({type: 'add_vote', optionId: today.poll.options[0].id});

            expect(response).toMatchObject({status: 409, body: {code: 'poll_closed'}});
        });

        test('removes the items of a member who opts out', async ({target}) => {
            const {today, addItem, submitOperation, listOwnItems} = await signIn(target);
            await addItem();

            await submitOperation({type: 'set_opt_out', optedOut: true, date: today.date});

            expect(await listOwnItems()).toEqual([]);
        });
    });
}
