/** `npm run dev`: starts the development server, Metro and the browser version. */
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';

import concurrently from 'concurrently';

const INSTALL_COMMAND =
    'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt -e server';
const POLL_INTERVAL_MS = 300;

const {API_PORT = '8000', WEB_PORT = '5173', RCT_METRO_PORT = '8081'} = process.env;

function requireServerPackages(): void {
    // pip installs this command after the dependencies.
    if (!existsSync('server/.venv/bin/noonish')) {
        console.error(`The server's packages are not installed: run \`${INSTALL_COMMAND}\``);
        process.exit(1);
    }
}

function requireDatabase(): void {
    const {status} = spawnSync('.venv/bin/python', ['-m', 'dev.check_database'], {cwd: 'server', stdio: 'inherit'});
    if (status !== 0) {
        process.exit(1);
    }
}

async function printAddressesWhenReady(): Promise<void> {
    // The first start creates the demo data before the API listens.
    while (!(await fetch(`http://127.0.0.1:${API_PORT}/health`).catch(() => undefined))) {
        await setTimeout(POLL_INTERVAL_MS, undefined, {ref: false});
    }
    console.log(`
Noonish is running. Ctrl-C stops it.
  Browser version  http://localhost:${WEB_PORT}/app/
  API              http://localhost:${API_PORT}
  Metro            http://localhost:${RCT_METRO_PORT}
`);
}

requireServerPackages();
requireDatabase();
printAddressesWhenReady();

concurrently(
    [
        {name: 'api', command: '.venv/bin/python -m dev', cwd: 'server', env: {API_PORT, WEB_PORT}},
        {name: 'metro', command: `npm start --silent -- --port ${RCT_METRO_PORT} --no-interactive`},
        {name: 'web', command: `npm run --silent start:web -- --port ${WEB_PORT} --strictPort --logLevel warn`},
    ],
    {prefixColors: ['green', 'blue', 'magenta'], killOthersOn: ['failure', 'success']},
).result.catch(() => {
    process.exitCode = 1;
});
