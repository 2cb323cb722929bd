import type {ErrorCode, Order, Today} from '../../src/definitions/api';
import {Authentication} from './Authentication';
import {createDataRoutes} from './dataRoutes';
import {createLunchRoutes} from './lunchRoutes';
import {matchRoute, ProblemError, type RouteHandler} from './routing';
import {ServerClock} from './ServerClock';
import {buildServerState, type ServerState} from './ServerState';

/** Stands in for the Python server. It computes no shares or balances: a test supplies them. */
export class InMemoryServer {
    readonly clock = new ServerClock();
    readonly state: ServerState;
    readonly authentication: Authentication;
    /** While false, `fetch` rejects as it does without a network. */
    isReachable = true;

    private readonly routes: [route: string, handler: RouteHandler][];
    private readonly requests: {requestLine: string; body: unknown}[] = [];

    constructor(state: Partial<ServerState> = {}) {
        this.state = buildServerState(state);
        this.authentication = new Authentication(this.state, this.clock);
        this.routes = Object.entries({
            ...this.authentication.routes,
            ...createLunchRoutes(this.state, this.clock),
            ...createDataRoutes(this.state),
        });
    }

    /** Adds a route, or replaces it. */
    setRoute(route: string, handler: RouteHandler): void {
        this.routes.unshift([route, handler]);
    }

    setRouteError(route: string, status: number, code: ErrorCode): void {
        this.setRoute(route, () => {
            throw new ProblemError(status, code);
        });
    }

    getRequestBodies(route: string): unknown[] {
        return this.requests.filter(({requestLine}) => matchRoute(route, requestLine)).map(({body}) => body);
    }

    updateToday(changes: Partial<Today>): void {
        this.state.today = {...this.state.today, ...changes, revision: this.state.today.revision + 1};
    }

    updateOrder(orderId: string, changes: Partial<Order>): void {
        this.updateToday({orders: this.state.today.orders.map(order => (order.id === orderId ? {...order, ...changes} : order))});
    }

    readonly fetch: typeof fetch = async (input, options) => {
        if (!this.isReachable) {
            throw new TypeError('Network request failed');
        }
        const headers = {Date: new Date(this.clock.now).toUTCString()};
        try {
            const result = await this.handleRequest(new Request(input, options));
            return result === undefined ? new Response(null, {status: 204, headers}) : Response.json(result, {headers});
        } catch (error) {
            if (error instanceof ProblemError) {
                return Response.json(error.problem, {status: error.problem.status, headers});
            }
            throw error;
        }
    };

    private async handleRequest(request: Request): Promise<unknown> {
        const {pathname, searchParams} = new URL(request.url);
        const requestLine = `${request.method} ${pathname}`;
        const body: unknown = request.headers.get('Content-Type')?.includes('json') ? await request.json() : await request.text();
        const accessToken = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
        const getUser = () => this.authentication.getUser(accessToken);
        if (!pathname.startsWith('/auth/')) {
            getUser();
        }
        this.requests.push({requestLine, body});
        for (const [route, handler] of this.routes) {
            const params = matchRoute(route, requestLine);
            if (params) {
                return handler({params, query: searchParams, body: body as never, getUser});
            }
        }
        throw new ProblemError(404, 'not_found');
    }
}
