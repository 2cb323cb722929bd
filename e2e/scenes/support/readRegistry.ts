import {readdirSync, readFileSync} from 'node:fs';
import {join, parse} from 'node:path';

const REGISTRY_DIRECTORY = join(__dirname, '../../../src/navigation/registry');
const SCREEN_NAME_PATTERN = /\w+(?=: \{\s*getComponent)/g;

/** Returns the screen names by feature. It reads the registry as text, because Node cannot import React Native. */
export function readRegistry(): Map<string, string[]> {
    const screenNamesByFeature = new Map<string, string[]>();
    for (const fileName of readdirSync(REGISTRY_DIRECTORY)) {
        const screenNames = readFileSync(join(REGISTRY_DIRECTORY, fileName), 'utf8').match(SCREEN_NAME_PATTERN);
        if (screenNames) {
            screenNamesByFeature.set(parse(fileName).name, screenNames);
        }
    }
    return screenNamesByFeature;
}
