import type {
    BackgroundFetch,
    BiometricPrompt,
    Biometrics,
    CrashReporter,
    PushTokenSource,
    SecureStorage,
} from '../../src/platform/PlatformAdapters';

export class FakeSecureStorage implements SecureStorage {
    refreshToken: string | null = null;

    async getRefreshToken(): Promise<string | null> {
        return this.refreshToken;
    }

    async setRefreshToken(token: string): Promise<void> {
        this.refreshToken = token;
    }

    async removeRefreshToken(): Promise<void> {
        this.refreshToken = null;
    }
}

export class FakeBiometrics implements Biometrics {
    isEnrolled = true;
    isUserRecognized = true;
    readonly prompts: BiometricPrompt[] = [];

    async isAvailable(): Promise<boolean> {
        return this.isEnrolled;
    }

    async authenticateUser(prompt: BiometricPrompt): Promise<boolean> {
        this.prompts.push(prompt);
        return this.isEnrolled && this.isUserRecognized;
    }
}

export class FakeCrashReporter implements CrashReporter {
    isEnabled = false;
    readonly errors: Error[] = [];

    async setEnabled(isEnabled: boolean): Promise<void> {
        this.isEnabled = isEnabled;
    }

    recordError(error: Error): void {
        if (this.isEnabled) {
            this.errors.push(error);
        }
    }
}

export class FakePushTokenSource implements PushTokenSource {
    token: string | null = null;

    async getToken(): Promise<string | null> {
        return this.token;
    }

    revokeToken(): void {
        this.token = null;
    }
}

export class FakeBackgroundFetch implements BackgroundFetch {
    private task: (() => Promise<void>) | null = null;

    async registerTask(task: () => Promise<void>): Promise<void> {
        this.task = task;
    }

    async runTask(): Promise<void> {
        if (this.task === null) {
            throw new Error('No background task is registered');
        }
        await this.task();
    }
}
