/** Directories of src/, from the top layer down. A layer imports only from itself and the layers after it. */
const layers = [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['store', 'services'],
    ['entities', 'definitions', 'styles'],
];

const developmentImports = ['dev', 'test', '__tests__', 'e2e'];
const sourceImports = [...developmentImports, 'web'];

function restrictImports(directories, packages = []) {
    const group = directories.flatMap(directory => [`../**/${directory}`, `./${directory}/`]);
    const patterns = [{group, message: 'Imports point one way: see `layers` in .eslintrc.js.'}];
    return {'no-restricted-imports': ['error', {paths: packages, patterns}]};
}

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['/android', '/coverage', '/dist', '/ios', '/server', '/test-results', '/vendor'],
    overrides: [
        {
            files: ['*.mjs', '*.mts'],
            parser: '@typescript-eslint/parser',
            env: {node: true},
        },
        {
            files: ['*.ts', '*.tsx'],
            rules: {
                '@typescript-eslint/ban-ts-comment': 'error',
                '@typescript-eslint/no-explicit-any': 'error',
                '@typescript-eslint/no-non-null-assertion': 'error',
            },
        },
        {
            files: ['{dev,scripts,src,web}/**/*.{ts,tsx}'],
            rules: {'@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}]},
        },
        {files: ['test/**'], env: {jest: true}},
        {files: ['web/**'], env: {browser: true}, rules: restrictImports(developmentImports)},
        {files: ['./index.js', 'src/**'], rules: restrictImports(sourceImports)},
        ...layers.slice(1).map((layer, index) => ({
            files: layer.map(directory => `src/${directory}/**`),
            rules: restrictImports(
                [...sourceImports, ...layers.slice(0, index + 1).flat()],
                ['react-native-navigation'],
            ),
        })),
        // Re-exports the generated types, and no code, to every layer.
        {files: ['src/definitions/api.ts'], rules: restrictImports(sourceImports)},
    ],
};
