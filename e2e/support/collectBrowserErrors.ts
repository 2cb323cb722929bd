import type {BrowserContext} from '@playwright/test';

// Chromium logs every 4xx response and every request without a network, also those that the app handles.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Appends the uncaught exceptions and console errors of all pages in `context` to `errors`. */
export function collectBrowserErrors(context: BrowserContext, errors: string[]): void {
    context.on('weberror', webError => errors.push(webError.error().stack || webError.error().message));
    context.on('console', message => {
        if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
            errors.push(message.text());
        }
    });
}
