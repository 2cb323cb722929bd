import {randomInt, randomUUID} from 'node:crypto';

import type {AuthResult, RefreshTokenInput, SignInCodeRequest, SignInVerification, User} from '../../src/definitions/api';
import {buildUser} from '../factories';
import {ProblemError, type RouteRequest, type Routes} from './routing';
import type {ServerClock} from './ServerClock';
import type {ServerState} from './ServerState';

const CODE_LIFETIME_MS = 10 * 60_000;
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const MAX_ATTEMPTS_PER_CODE = 5;

function normalizeEmail(email: string): string {
    return email.trim().toLowerCase();
}

/** Codes, tokens and the sign-in routes. */
export class Authentication {
    private readonly codes = new Map<string, {code: string; expiresAt: number; attemptCount: number}>();
    private readonly accessTokens = new Map<string, {userId: string; expiresAt: number}>();
    private readonly refreshTokens = new Map<string, {userId: string; predecessor: string}>();

    readonly routes: Routes = {
        'POST /auth/code': ({body}: RouteRequest<SignInCodeRequest>) => this.createCode(body),
        'POST /auth/verify': ({body}: RouteRequest<SignInVerification>) => this.verifyCode(body),
        'POST /auth/refresh': ({body}: RouteRequest<RefreshTokenInput>) => this.rotateTokens(body.refreshToken ?? ''),
        'POST /auth/logout': ({body}: RouteRequest<RefreshTokenInput>) => {
            this.refreshTokens.delete(body.refreshToken ?? '');
        },
    };

    constructor(
        private readonly state: ServerState,
        private readonly clock: ServerClock,
    ) {}

    /** The code that the real server would have sent by e-mail. */
    getCode(email: string): string | undefined {
        return this.codes.get(normalizeEmail(email))?.code;
    }

    getUser(accessToken: string): User {
        const token = this.accessTokens.get(accessToken);
        return this.requireUser(token && token.expiresAt > this.clock.now ? token.userId : undefined);
    }

    createCode({email, ageConfirmed}: SignInCodeRequest): void {
        if (!ageConfirmed || !email.includes('@')) {
            throw new ProblemError(422, 'invalid_request');
        }
        const code = String(randomInt(1_000_000)).padStart(6, '0');
        this.codes.set(normalizeEmail(email), {code, expiresAt: this.clock.now + CODE_LIFETIME_MS, attemptCount: 0});
    }

    private verifyCode(verification: SignInVerification): AuthResult {
        const email = normalizeEmail(verification.email);
        const stored = this.codes.get(email);
        if (stored && ++stored.attemptCount > MAX_ATTEMPTS_PER_CODE) {
            throw new ProblemError(429, 'code_attempts_exceeded');
        }
        if (stored?.code !== verification.code || stored.expiresAt <= this.clock.now) {
            throw new ProblemError(401, 'code_invalid');
        }
        this.codes.delete(email);
        return this.issueTokens(this.state.users.find(user => user.email === email) ?? this.createUser(email));
    }

    private createUser(email: string): User {
        const user = buildUser({email, displayName: email.replace(/@.*/, ''), displayNameConfirmed: false});
        this.state.users = [...this.state.users, user];
        return user;
    }

    private rotateTokens(refreshToken: string): AuthResult {
        const token = this.refreshTokens.get(refreshToken);
        this.refreshTokens.delete(token?.predecessor ?? '');
        return this.issueTokens(this.requireUser(token?.userId), refreshToken);
    }

    private issueTokens(user: User, predecessor = ''): AuthResult {
        const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
        this.accessTokens.set(accessToken, {userId: user.id, expiresAt: this.clock.now + ACCESS_TOKEN_LIFETIME_MS});
        this.refreshTokens.set(refreshToken, {userId: user.id, predecessor});
        return {accessToken, refreshToken, user};
    }

    private requireUser(userId: string | undefined): User {
        const user = this.state.users.find(({id}) => id === userId);
        if (!user) {
            throw new ProblemError(401, 'unauthorized');
        }
        return user;
    }
}
