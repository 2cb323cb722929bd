/** Builds the release bundles, prints their sizes, and fails if one contains a development or test file. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync} from 'node:fs';
import {join, relative, resolve} from 'node:path';
import {gzipSync} from 'node:zlib';

import {printTable} from './printTable';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|__tests__|e2e)\//;
const ENTRY_POINTS = {ios: 'index.js', android: 'index.js', web: 'web/main.ts'};

function buildBundle(platform: string, entryPoint: string, outputDirectory: string): void {
    const bundlePath = join(outputDirectory, 'index.bundle');
    const commandArguments =
        platform === 'web'
            ? ['run', 'build:web', '--', '--sourcemap=true', `--outDir=${outputDirectory}`]
            : [
                  'exec',
                  '--',
                  'react-native',
                  'bundle',
                  '--dev=false',
                  `--platform=${platform}`,
                  `--entry-file=${entryPoint}`,
                  `--bundle-output=${bundlePath}`,
                  `--assets-dest=${outputDirectory}`,
                  `--sourcemap-output=${bundlePath}.map`,
              ];
    mkdirSync(outputDirectory, {recursive: true});
    execFileSync('npm', commandArguments, {stdio: ['ignore', 'ignore', 'inherit']});
}

function listFiles(outputDirectory: string, namePattern: RegExp): string[] {
    return readdirSync(outputDirectory, {recursive: true, encoding: 'utf8'})
        .filter(path => namePattern.test(path))
        .map(path => join(outputDirectory, path));
}

/** Returns the files that the source maps in `outputDirectory` name, relative to the repository root. */
function listSourceFiles(outputDirectory: string): string[] {
    return listFiles(outputDirectory, /\.map$/).flatMap(mapPath => {
        const {sources}: {sources: string[]} = JSON.parse(readFileSync(mapPath, 'utf8'));
        return sources.map(source => relative('.', resolve(mapPath, '..', source)));
    });
}

function formatTotalSize(contents: Buffer[]): string {
    return `${Math.round(Buffer.concat(contents).length / 1000).toLocaleString('en')} kB`;
}

/** Returns the total size of the matching files, uncompressed and with gzip. */
function measureFiles(outputDirectory: string, namePattern: RegExp): string[] {
    const contents = listFiles(outputDirectory, namePattern).map(path => readFileSync(path));
    return [formatTotalSize(contents), formatTotalSize(contents.map(content => gzipSync(content)))];
}

const rows = Object.entries(ENTRY_POINTS).map(([platform, entryPoint]) => {
    const outputDirectory = resolve('dist/bundle-check', platform);
    buildBundle(platform, entryPoint, outputDirectory);

    const sourceFiles = listSourceFiles(outputDirectory);
    if (!sourceFiles.includes(entryPoint)) {
        throw new Error(`The ${platform} source map does not name ${entryPoint}, so its paths cannot be checked`);
    }
    const developmentFiles = sourceFiles.filter(path => DEVELOPMENT_PATH_PATTERN.test(path));
    if (developmentFiles.length > 0) {
        throw new Error(`The ${platform} release bundle contains ${developmentFiles.join(', ')}`);
    }
    return [platform, ...measureFiles(outputDirectory, /\.(bundle|js)$/)];
});
printTable(['Platform', 'JavaScript', 'With gzip'], rows);
