/** Generates the API client and the input limits from server/openapi.json. */
import {writeFileSync} from 'node:fs';

import {generateEndpoints} from '@rtk-query/codegen-openapi';

import openApiDocument from '../server/openapi.json';

const outputDirectory = 'src/services/api/generated';

writeFileSync(
    `${outputDirectory}/limits.ts`,
    `export const limits = ${JSON.stringify(openApiDocument.info['x-limits'])};`,
);

generateEndpoints({
    schemaFile: 'server/openapi.json',
    apiFile: './src/services/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: `${outputDirectory}/client.ts`,
    exportName: 'generatedApi',
    encodePathParams: true,
    useUnknown: true,
    tag: true,
    // These POST routes store nothing.
    endpointOverrides: [{pattern: /^preview/, type: 'query'}],
});
