import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {join} from 'node:path';

import {expect} from '@playwright/test';

import {LOOPBACK_HOST, reserveFreePort} from './ports';

const SERVER_DIRECTORY = join(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 90_000;

type RunningServer = {url: string; stop: () => Promise<void>};

/** Starts the production server on a temporary database. */
export async function startServer(smtpPort: number, environment: Record<string, string>): Promise<RunningServer> {
    const port = await reserveFreePort();
    const url = `http://${LOOPBACK_HOST}:${port}`;
    const child = spawn(join(SERVER_DIRECTORY, '.venv/bin/python'), ['-m', 'dev.e2e_server', '--port', String(port)], {
        cwd: SERVER_DIRECTORY,
        stdio: ['pipe', 'inherit', 'inherit'],
        env: {
            ...process.env,
            JWT_SECRET: randomUUID(),
            PUBLIC_URL: url,
            SMTP_HOST: LOOPBACK_HOST,
            SMTP_PORT: String(smtpPort),
            SMTP_SECURITY: 'none',
            MAIL_FROM: 'Noonish <lunch@noonish.example>',
            LOG_LEVEL: 'warning',
            ...environment,
        },
    });

    const exit = once(child, 'close');
    await Promise.race([
        exit,
        expect(() => fetch(`${url}/health`)).toPass({timeout: STARTUP_TIMEOUT_MS, intervals: [200]}),
    ]);
    if (child.exitCode !== null) {
        throw new Error(`dev.e2e_server exited with code ${child.exitCode}`);
    }
    return {
        url,
        stop: async () => {
            child.stdin.end();
            await exit;
        },
    };
}
