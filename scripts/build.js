// Exports the production entry for web, Android and iOS into dist/. Other arguments go to `expo export`.
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { exportApp, runScript } from './expo';
import { tuneWebExport } from './tuneWebExport';

const SETTINGS = [
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    'EXPO_PUBLIC_FIREBASE_APP_ID',
];
// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

runScript(async () => {
    if (existsSync('.env')) process.loadEnvFile();
    const missing = SETTINGS.filter((name) => !process.env[name]);
    if (missing.length > 0)
        throw new Error(`Set ${missing.join(', ')} in the environment or in .env. See .env.example.`);
    // Metro's cache would keep the settings of an earlier build.
    await exportApp(['--platform', 'all', '--clear', ...BYTECODE, ...process.argv.slice(2)]);
    const { values } = parseArgs({
        strict: false,
        options: { 'output-dir': { type: 'string', default: 'dist' } },
    });
    tuneWebExport(values['output-dir']);
});
