import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const apiPort = process.env.API_PORT ?? '8000';

// React Native libraries publish their browser builds as `.web.*` files, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;
// These packages do not declare `sideEffects`, so their index files would add every component to the bundle.
const treeshake = {
    moduleSideEffects: [{test: /node_modules\/(@rneui|react-native-gesture-handler)\//, sideEffects: false}],
};

// The root directory is a command-line argument: `web` for a release build, `dev` for the dev server.
export default defineConfig(({mode}) => ({
    base: '/app/',
    publicDir: '../web/public',
    envDir: '..',
    envPrefix: 'SUPPORT_EMAIL',
    plugins: [react()],
    // Globals that Metro provides and React Native libraries read.
    define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis', 'process.env': '{}'},
    resolve: {
        alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
        extensions,
        // Without `jsnext:main`, with which moment's locales would register on a second copy of moment.
        mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
    build: {
        outDir: '../dist/web',
        emptyOutDir: true,
        // The Content Security Policy allows no `data:` fonts.
        assetsInlineLimit: 0,
        // The app is one chunk, so that every screen and language also opens offline. This is its budget in kB.
        chunkSizeWarningLimit: 2700,
        // Reanimated's native-only modules import names that its browser build does not export.
        rolldownOptions: {moduleTypes, shimMissingExports: true, treeshake},
    },
    server: {proxy: {'^/(?!app/)': `http://127.0.0.1:${apiPort}`}},
}));
