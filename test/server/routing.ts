import type {ErrorCode, Problem, User} from '../../src/definitions/api';

export interface RouteRequest<Body = unknown> {
    params: Record<string, string | undefined>;
    query: URLSearchParams;
    body: Body;
    /** Throws the 401 response if the request has no valid access token. */
    getUser: () => User;
}

/** Returns the response's body, or throws a ProblemError. `never` lets each handler declare its own body type. */
export type RouteHandler = (request: RouteRequest<never>) => unknown;

/** The keys have the form `GET /groups/:groupId/today`. */
export type Routes = Record<string, RouteHandler>;

export class ProblemError extends Error {
    readonly problem: Problem;

    constructor(status: number, code: ErrorCode) {
        super(code);
        this.problem = {status, code, title: code, detail: code};
    }
}

/** Returns the path parameters, or undefined if `requestLine` does not match `route`. */
export function matchRoute(route: string, requestLine: string): RouteRequest['params'] | undefined {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
    return match ? {...match.groups} : undefined;
}

export function requireFound<Value>(value: Value | undefined): Value {
    if (value === undefined) {
        throw new ProblemError(404, 'not_found');
    }
    return value;
}
