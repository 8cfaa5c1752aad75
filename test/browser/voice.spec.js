import { voiceIntent } from '../../functions/assistant/voice';
import { createModelClient } from '../../functions/model/client';
import { chatReply, startModelServer } from '../support/modelServer';
import { smallSchool } from '../support/smallSchool';
import { expect, test } from './fixtures';

const BOTH_TASKS = 'You have 2 pending tasks: Print tickets, due Tomorrow; Order glue.';
const school = smallSchool({}, ({ add, addCourse }) => {
    add('tasks', { title: 'Order glue', done: false });
    add('tasks', { title: 'Print tickets', dueAt: '2027-01-12', done: false });
    add('tasks', { title: 'Finished', done: true });
    addCourse({ group: '5B' });
});

test.use({ permissions: ['microphone'] });

test('check 12, typed: both tasks are listed, an unknown request is explained, and an unclear course is asked about', async ({
    t,
}) => {
    const say = async (words) => {
        await t.fill({ 'Or type a request': words });
        await t.tap('Send');
    };
    await t.startWith(school);
    await t.tap('Voice');
    await say('summarize my pending tasks');
    await t.sees(BOTH_TASKS);
    await say('sing');
    await t.sees("I didn't understand; try 'open attendance for [course]'");
    await say('open attendance for maths');
    await t.sees('Which course do you mean?');
    await t.tap('Maths 5A');
    await expect(t.role('button', 'Ana Rossi, Present')).toBeVisible();
});

test('check 12, spoken: a recording goes through the real model client', async ({ t, page }) => {
    const server = await startModelServer(({ file }) =>
        file
            ? { body: { text: 'summarize my pending tasks' } }
            : chatReply({ intent: 'pendingTasks', screen: 'none', courses: [] }),
    );
    // The emulator runs the stand-in, so this one call is answered here, by the function's own code.
    await page.route(/voiceIntent/, async (route) => {
        const result = await voiceIntent.run(
            voiceIntent.request.parse(route.request().postDataJSON().data),
            createModelClient(server.settings),
        );
        await route.fulfill({ json: { result } });
    });
    await t.startWith(school);
    await t.tap('Voice');
    await t.role('button', 'Hold to speak').hover();
    await page.mouse.down();
    await t.sees('Listening. Release to send');
    await page.waitForTimeout(1200);
    await page.mouse.up();
    await t.sees(BOTH_TASKS);
    expect(await server.requests[0].file.text()).toContain('webm');
    server.close();
});

test('a recording is sent at 30 seconds, even if the button is still held', async ({ t, page }) => {
    await t.startWith(school);
    await t.tap('Voice');
    await t.role('button', 'Hold to speak').hover();
    await page.mouse.down();
    await t.sees('Listening. Release to send');
    const [request] = await Promise.all([page.waitForRequest(/voiceIntent/), page.clock.fastForward(30_000)]);
    expect(request.postDataJSON().data.audio.mimeType).toBe('audio/webm');
});

test.describe('with the microphone denied', () => {
    // Granting one permission denies the rest.
    test.use({ permissions: ['clipboard-read'] });

    test('there is no record button, and the screen says where to allow it', async ({ t }) => {
        await t.startWith(school);
        await t.tap('Voice');
        await t.sees(/Allow it in this site’s settings/);
        await t.doesNotSee('Hold to speak');
    });
});
