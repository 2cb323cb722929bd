import type {APIRequestContext} from '@playwright/test';

import type {AuthResult, SignInCodeRequest, SignInVerification} from '../../src/definitions/api';
import {ApiClient} from './ApiClient';
import type {Inbox} from './Inbox';

/** An account, and an API client that is signed in to it. */
export class TestUser extends ApiClient {
    readonly id: string;
    readonly email: string;

    constructor(request: APIRequestContext, {accessToken, user}: AuthResult) {
        super(request, accessToken);
        this.id = user.id;
        this.email = user.email;
    }
}

/** Each call uses one of the 5 codes that the server sends to an address in 15 minutes. */
export async function signInWithCode(
    request: APIRequestContext,
    inbox: Inbox,
    {email, useCookie}: Pick<SignInVerification, 'email' | 'useCookie'>,
): Promise<AuthResult> {
    const client = new ApiClient(request);
    await client.post('/auth/code', {email, ageConfirmed: true} satisfies SignInCodeRequest);
    const code = await inbox.readCode(email);
    return client.post('/auth/verify', {email, code, useCookie} satisfies SignInVerification);
}
