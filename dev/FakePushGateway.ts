import type {PushGateway, PushKind, PushPayload} from '../src/platform/PushGateway';

interface RecordedSend {
    userId: string;
    kind: PushKind;
    payload: PushPayload;
}

/** Records calls in memory and contacts no server. */
export class FakePushGateway implements PushGateway {
    /** While true, every call rejects and records nothing. */
    isRefusing = false;
    /** Duration of every call. */
    delayMs = 0;
    token: string | null = null;
    readonly sends: RecordedSend[] = [];

    async register(token: string): Promise<void> {
        await this.simulateRequest();
        this.token = token;
    }

    async unregister(): Promise<void> {
        await this.simulateRequest();
        this.token = null;
    }

    async send(userId: string, kind: PushKind, payload: PushPayload): Promise<void> {
        await this.simulateRequest();
        this.sends.push({userId, kind, payload});
    }

    private async simulateRequest(): Promise<void> {
        if (this.delayMs > 0) {
            await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
        }
        if (this.isRefusing) {
            throw new Error('FakePushGateway refused the request because isRefusing is true');
        }
    }
}
