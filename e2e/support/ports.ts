import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export async function listenOnFreePort(server: Server): Promise<number> {
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
}

/**
 * Returns a port that no parallel worker gets too. The server closes one connection first, which leaves the port in
 * TIME_WAIT: the system does not assign it again, and a server that names it can still bind it.
 */
export async function reserveFreePort(): Promise<number> {
    const server = createServer(socket => socket.end());
    const port = await listenOnFreePort(server);
    await once(connect(port, LOOPBACK_HOST), 'close');
    await once(server.close(), 'close');
    return port;
}
