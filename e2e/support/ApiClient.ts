import type {APIRequestContext} from '@playwright/test';

/** Returns a response's JSON body, and throws for an error status. */
export class ApiClient {
    constructor(
        private readonly request: APIRequestContext,
        private readonly accessToken?: string,
    ) {}

    get<Result>(path: string): Promise<Result> {
        return this.sendRequest('GET', path);
    }

    post<Result = void>(path: string, body?: object): Promise<Result> {
        return this.sendRequest('POST', path, body);
    }

    put<Result = void>(path: string, body?: object): Promise<Result> {
        return this.sendRequest('PUT', path, body);
    }

    patch<Result = void>(path: string, body: object): Promise<Result> {
        return this.sendRequest('PATCH', path, body);
    }

    delete(path: string): Promise<void> {
        return this.sendRequest('DELETE', path);
    }

    private async sendRequest<Result>(method: string, path: string, data?: object): Promise<Result> {
        const headers = this.accessToken ? {Authorization: `Bearer ${this.accessToken}`} : undefined;
        // maxRetries covers ECONNRESET on a keep-alive connection that the server has just closed.
        const response = await this.request.fetch(path, {method, headers, data, maxRetries: 1});
        const text = await response.text();
        if (!response.ok()) {
            throw new Error(`${method} ${path}: ${response.status()} ${text}`);
        }
        return JSON.parse(text || 'null');
    }
}
