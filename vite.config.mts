import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const apiPort = process.env.API_PORT ?? '8000';

// React Native libraries publish their browser builds as `.web.*` files, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

// The root directory is a command-line argument: `web` for a release build, `dev` for the dev server.
export default defineConfig(({mode}) => ({
    base: '/app/',
    publicDir: '../web/public',
    envDir: '..',
    envPrefix: 'SUPPORT_EMAIL',
    plugins: [react()],
    define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
    resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
    optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
    build: {
        outDir: '../dist/web',
        emptyOutDir: true,
        // The Content Security Policy allows no `data:` fonts.
        assetsInlineLimit: 0,
        rolldownOptions: {moduleTypes},
    },
    server: {proxy: {'^/(?!app/)': `http://127.0.0.1:${apiPort}`}},
}));
