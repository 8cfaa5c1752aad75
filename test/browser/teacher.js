// Drives the app the way a teacher does: by the words on the screen.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { TEST_PORTS } from '../../dev/ports';
import { createAccount, uploadRecords } from '../../dev/sample/seed';

export const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: 'correct horse' });

/** Makes an account on the server that holds `recordsFor(uid)`. */
export async function seedAccount(recordsFor) {
    const login = newLogin();
    const uid = await createAccount(TEST_PORTS, login);
    await uploadRecords(TEST_PORTS, uid, recordsFor(uid));
    return { ...login, uid };
}

export function teacherAt(page) {
    // A sheet comes last in the page, so the last match is the one on top.
    const role = (kind, name) => page.getByRole(kind, { name, exact: true }).last();
    const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });
    const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

    const teacher = {
        page,
        role,
        text,
        field,
        tap: (name) => role('button', name).click(),
        tapFirst: (name) => page.getByRole('button', { name, exact: true }).first().click(),
        tab: (name) => role('tab', name).click(),
        choose: (name) => role('radio', name).click(),
        tick: (name) => role('checkbox', name).click(),
        sees: (words) => expect(text(words).first()).toBeVisible(),
        doesNotSee: (words) => expect(text(words)).toHaveCount(0),
        undoFromToast: () =>
            page.getByRole('status').last().locator('..').getByRole('button', { name: 'Undo' }).click(),

        async fill(values) {
            for (const [label, value] of Object.entries(values)) await field(label).fill(value);
        },

        async signIn({ email, password }) {
            if (page.url() === 'about:blank') await page.goto('/');
            await teacher.fill({ Email: email, Password: password });
            await teacher.tap('Sign in');
            await expect(role('button', 'Voice')).toBeVisible({ timeout: 90_000 });
        },

        async openCourse(title, tab) {
            await teacher.tab('Courses');
            await teacher.tap(new RegExp(`^${title}.* students?`));
            if (tab) await teacher.tab(tab);
        },

        async backUp() {
            await page.goto('/settings');
            await teacher.sees('All changes backed up');
        },

        /** Taps a button, and resolves to the { name, bytes } that it shares. */
        async download(name) {
            const [file] = await Promise.all([page.waitForEvent('download'), teacher.tap(name)]);
            return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
        },

        /** Taps a button, and resolves to the { html, text } that it prints. */
        async print(name) {
            await Promise.all([page.waitForEvent('frameattached'), teacher.tap(name)]);
            const frame = page.locator('iframe');
            return {
                html: await frame.getAttribute('srcdoc'),
                text: await frame.contentFrame().locator('body:has(h1)').textContent(),
            };
        },
    };
    return teacher;
}
