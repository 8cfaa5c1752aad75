import { test as base, expect } from '@playwright/test';
import { PHONE } from '../support/browser';
import { TODAY } from '../support/smallSchool';
import { seedAccount, teacherAt } from './teacher';

export { expect };

/** `t` is a teacher at a page whose clock starts on TODAY at 09:50. Any error in the console fails the test. */
export const test = base.extend({
    timezoneId: 'Europe/London',

    async t({ page }, provide) {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.message));
        // The browser itself logs each request that a test cuts off or has refused.
        page.on(
            'console',
            (message) =>
                message.type() === 'error' &&
                !message.text().startsWith('Failed to load resource') &&
                errors.push(message.text()),
        );
        page.on('dialog', (dialog) => dialog.accept());
        await page.clock.setSystemTime(`${TODAY}T09:50:00Z`);
        const teacher = teacherAt(page);
        await provide({
            ...teacher,
            async startWith(recordsFor) {
                const login = await seedAccount(recordsFor);
                await teacher.signIn(login);
                return login;
            },
        });
        expect(errors).toEqual([]);
    },

    async secondDevice({ browser }, provide) {
        const page = await browser.newPage(PHONE);
        await page.clock.setSystemTime(`${TODAY}T09:50:00Z`);
        await provide(teacherAt(page));
        await page.close();
    },
});
