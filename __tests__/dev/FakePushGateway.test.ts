import {FakePushGateway} from '../../dev/FakePushGateway';

jest.useFakeTimers();

const payload = {groupId: 'group-1'};

test('records a send', async () => {
    const gateway = new FakePushGateway();
    await gateway.send('user-1', 'payment_waiting', payload);
    expect(gateway.sends).toEqual([{userId: 'user-1', kind: 'payment_waiting', payload}]);
});

test('keeps a registered token until it is unregistered', async () => {
    const gateway = new FakePushGateway();
    await gateway.register('a1b2');
    expect(gateway.token).toBe('a1b2');
    await gateway.unregister();
    expect(gateway.token).toBeNull();
});

test('rejects and records nothing while refusing', async () => {
    const gateway = new FakePushGateway();
    gateway.isRefusing = true;
    await expect(gateway.send('user-1', 'payment_waiting', payload)).rejects.toThrow('refused');
    expect(gateway.sends).toEqual([]);
});

test('completes a send after the configured delay', async () => {
    const gateway = new FakePushGateway();
    gateway.delayMs = 500;
    const request = gateway.send('user-1', 'payment_waiting', payload);
    await jest.advanceTimersByTimeAsync(499);
    expect(gateway.sends).toHaveLength(0);
    await Promise.all([request, jest.advanceTimersByTimeAsync(1)]);
    expect(gateway.sends).toHaveLength(1);
});
