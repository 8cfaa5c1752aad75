import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/support/browser';

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
