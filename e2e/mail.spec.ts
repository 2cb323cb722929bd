import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import {expect, test, type TestInfo} from '@playwright/test';

import {Inbox} from './support/Inbox';
import {LOOPBACK_HOST} from './support/ports';
import {startServer} from './support/startServer';

const SMTP_USERNAME = 'noonish';
const SMTP_PASSWORD = 'smtp-password';
const EMAIL = 'anna@nord.example';

function createCertificate(testInfo: TestInfo): {keyPath: string; certificatePath: string} {
    const [keyPath, certificatePath] = [testInfo.outputPath('key.pem'), testInfo.outputPath('certificate.pem')];
    const command = `req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp -addext subjectAltName=IP:${LOOPBACK_HOST}`;
    execFileSync('openssl', [...command.split(' '), '-keyout', keyPath, '-out', certificatePath], {stdio: 'pipe'});
    return {keyPath, certificatePath};
}

for (const security of ['starttls', 'tls']) {
    test(`a code reaches a mail server that requires ${security} and a login`, async ({request}, testInfo) => {
        const {keyPath, certificatePath} = createCertificate(testInfo);
        const inbox = new Inbox({
            secure: security === 'tls',
            key: readFileSync(keyPath),
            cert: readFileSync(certificatePath),
            onAuth: ({username, password}, session, callback) =>
                session.secure && username === SMTP_USERNAME && password === SMTP_PASSWORD
                    ? callback(null, {user: username})
                    : callback(new Error('The connection is not encrypted, or the credentials are wrong')),
        });
        const environment = {SMTP_SECURITY: security, SMTP_USERNAME, SMTP_PASSWORD, SSL_CERT_FILE: certificatePath};
        const server = await startServer(await inbox.startServer(), environment);

        try {
            await request.post(`${server.url}/auth/code`, {data: {email: EMAIL, ageConfirmed: true}});

            expect((await inbox.readMessage(EMAIL)).subject).toMatch(/\d{6}/);
        } finally {
            await server.stop();
            await inbox.stopServer();
        }
    });
}
