import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { TEST_PORTS } from '../../dev/ports';

function findChromium() {
    const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
        ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    );
    const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
    if (!found) throw new Error('The browser tests need Chromium. Put it on the PATH, or set CHROMIUM_PATH.');
    return found;
}

export const launchOptions = () => ({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
});

export const PHONE = {
    baseURL: `http://127.0.0.1:${TEST_PORTS.app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
};
