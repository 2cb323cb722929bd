import {ok} from 'node:assert';

import {expect} from '@playwright/test';
import {type ParsedMail, simpleParser} from 'mailparser';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

import {listenOnFreePort} from './ports';

const CODE_PATTERN = /\b\d{6}\b/;

/** An SMTP server that keeps each message until a test reads it. */
export class Inbox {
    private readonly unreadMessages = new Set<{recipient: string; message: ParsedMail}>();

    private readonly smtpServer: SMTPServer;

    constructor(securityOptions: SMTPServerOptions = {disabledCommands: ['AUTH', 'STARTTLS']}) {
        this.smtpServer = new SMTPServer({
            ...securityOptions,
            disableReverseLookup: true,
            onData: (stream, {envelope}, callback) => {
                simpleParser(stream).then(message => {
                    envelope.rcptTo.forEach(({address}) => this.unreadMessages.add({recipient: address, message}));
                    callback();
                }, callback);
            },
        });
    }

    /** Returns the SMTP port. */
    startServer(): Promise<number> {
        return listenOnFreePort(this.smtpServer.server);
    }

    stopServer(): Promise<void> {
        return new Promise(resolve => this.smtpServer.close(resolve));
    }

    /** Waits for the oldest unread message to `email` whose subject matches, and marks it as read. */
    async readMessage(email: string, subjectPattern = /./): Promise<ParsedMail> {
        const findEntry = () =>
            [...this.unreadMessages].find(
                ({recipient, message}) => recipient === email && subjectPattern.test(message.subject ?? ''),
            );
        await expect
            .poll(findEntry, {message: `a message to ${email} with subject ${subjectPattern}`, intervals: [20]})
            .toBeDefined();
        const entry = findEntry();
        ok(entry);
        this.unreadMessages.delete(entry);
        return entry.message;
    }

    async readCode(email: string): Promise<string> {
        const {subject} = await this.readMessage(email, CODE_PATTERN);
        const code = subject?.match(CODE_PATTERN)?.[0];
        ok(code);
        return code;
    }
}
