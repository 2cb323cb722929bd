import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Builds the browser version into a temporary directory, unless WEB_BUILD_DIRECTORY names a build. */
export default function buildWebApp(): void {
    if (process.env.WEB_BUILD_DIRECTORY) {
        return;
    }
    const outputDirectory = mkdtempSync(join(tmpdir(), 'noonish-web-'));
    process.once('exit', () => rmSync(outputDirectory, {recursive: true}));
    execFileSync('npm', ['run', 'build:web', '--', '--outDir', outputDirectory], {stdio: 'pipe'});
    process.env.WEB_BUILD_DIRECTORY = outputDirectory;
}
