import {readdirSync, readFileSync} from 'node:fs';
import {version as appVersion} from '../../app.json';
import {version as packageVersion} from '../../package.json';

function findMatches(path: string, pattern: RegExp) {
    return [...readFileSync(path, 'utf8').matchAll(pattern)].map(match => match[1]).sort();
}

test('app.json and the iOS project have the version of package.json', () => {
    expect(appVersion).toBe(packageVersion);
    expect(findMatches('ios/Config.xcconfig', /MARKETING_VERSION = (\S+)/g)).toEqual([packageVersion]);
});

test('Info.plist registers every bundled font', () => {
    const fontFiles = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));
    expect(findMatches('ios/Noonish/Info.plist', /<string>fonts\/(.+)<\/string>/g)).toEqual(fontFiles.sort());
});

test.each(['en', 'de', 'fr', 'es', 'it', 'nl'])('every iOS permission prompt has a text in %s', language => {
    const expectedKeys = findMatches('ios/Noonish/Info.plist', /<key>(\w+UsageDescription)<\/key>/g);
    expect(expectedKeys).toContain('NSCameraUsageDescription');
    expect(findMatches(`ios/Noonish/${language}.lproj/InfoPlist.strings`, /^"(\w+)" = ".+";$/gm)).toEqual(expectedKeys);
});
