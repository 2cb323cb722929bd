import {once} from 'node:events';
import {type AddressInfo, createServer, type Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export async function listenOnFreePort(server: Server): Promise<number> {
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
    const server = createServer();
    const port = await listenOnFreePort(server);
    await once(server.close(), 'close');
    return port;
}
