import { chatReply, startModelServer } from '../../test/support/modelServer.js';
import { JOBS } from '../assistant/jobs.js';
import { createModelClient } from '../model/client.js';

const BRIEF = { topic: 'Halves', gradeLevel: 'Grade 2', context: '', durationMin: 50 };
const activities = ['A', 'B', 'C'].map((title) => ({ title, minutes: 10, description: title }));
const PLAN = { objectives: ['Fold'], activities, resources: [], support: '', extension: '' };
const FIGURES = {
    courses: ['Maths 5A', 'Maths 5B'].map((name) => ({
        name,
        studentCount: 28,
        attendanceRate: 93.4,
        atRiskCount: 1,
    })),
    tasks: [],
    taskCount: 0,
};

let server;
afterEach(() => server.close());

async function run(name, request, answer, settings) {
    server = await startModelServer(answer);
    return JOBS[name].run(
        JOBS[name].request.parse(request),
        createModelClient({ ...server.settings, ...settings }),
    );
}

test('code, not the model, makes a plan’s minutes total the duration', async () => {
    const plan = await run('generateLessonPlan', BRIEF, () => chatReply(PLAN));
    expect(plan.activities.map(({ minutes }) => minutes)).toEqual([17, 17, 16]);
    const [{ messages, response_format: format }] = server.requests;
    expect(JSON.parse(messages[1].content)).toEqual(BRIEF);
    expect(JSON.stringify(format)).not.toMatch(/maxLength|minItems|maximum/);
});

test('a revision is that section alone', async () => {
    const revise = {
        section: 'objectives',
        instruction: 'easier',
        plan: { objectives: [], activities, resources: [] },
    };
    expect(await run('generateLessonPlan', { ...BRIEF, revise }, () => chatReply(PLAN))).toEqual({
        objectives: ['Fold'],
    });
});

test.each([
    ['refused', chatReply(PLAN, { message: { content: null, refusal: 'No.' } })],
    ['cut-off', chatReply(PLAN, { finish_reason: 'length' })],
    ['bad-json', chatReply(PLAN, { message: { content: '{"objectives' } })],
    ['bad-json', { body: '<html>' }],
    ['wrong-shape', chatReply({ ...PLAN, objectives: ['x'.repeat(501)] })],
    ['http-429', { status: 429, body: {} }],
    ['http-500', { status: 500, body: {} }],
])('a failure is reported as %s', (reason, reply) =>
    expect(run('generateLessonPlan', BRIEF, () => reply)).rejects.toMatchObject({
        code: 'unavailable',
        reason: `model-${reason}`,
    }),
);

test('a silent server is given up on', () =>
    expect(run('generateLessonPlan', BRIEF, () => undefined, { timeoutMs: 200 })).rejects.toMatchObject({
        reason: 'model-timeout',
    }));

test('an ability that is not set up says so, and sends nothing', async () => {
    await expect(
        run('extractNames', { jpegBase64: 'AAAA' }, () => undefined, { models: { text: 'writer' } }),
    ).rejects.toMatchObject({ explanation: 'Reading photos isn’t set up on this Bellbook server.' });
    expect(server.requests).toEqual([]);
});

test('a photo goes to the vision model, and gives at most 60 names', async () => {
    const { names, leftOut } = await run('extractNames', { jpegBase64: 'AAAA'.repeat(900_000) }, () =>
        chatReply({ names: Array(63).fill('Ana Diaz') }),
    );
    expect([names.length, leftOut, server.requests[0].model]).toEqual([60, 3, 'reader']);
});

test.each([
    ['generateMaterial', { type: 'text', prompt: 'Halves' }, { title: 'Halves', body: '1. Fold.' }],
    [
        'generateMaterial',
        { type: 'presentation', prompt: 'Halves' },
        { title: 'Halves', slides: [{ title: 'One', bullets: [] }] },
    ],
    ['improveObservation', { idea: 'helps others' }, { text: 'Ana helps others.' }],
    [
        'analyzeCourse',
        {
            courses: [
                {
                    ...FIGURES.courses[0],
                    level: 'high',
                    periods: [],
                    distribution: [],
                    atRisk: [],
                    topics: [],
                },
            ],
        },
        { aspects: ['Steady'], suggestions: [] },
    ],
])('%s answers %j', async (name, request, reply) =>
    expect(await run(name, request, () => chatReply(reply))).toEqual(reply),
);

test.each([true, false])(
    'an image comes as base64 when the server takes the format option: %s',
    async (takesOption) => {
        const answer = (request) =>
            'response_format' in request === takesOption
                ? { body: { data: [{ b64_json: 'AAAA' }] } }
                : { status: 400, body: {} };
        expect(await run('generateMaterial', { type: 'image', prompt: 'A leaf' }, answer)).toEqual({
            title: 'A leaf',
            pngBase64: 'AAAA',
        });
    },
);

test.each([
    [
        { intent: 'courseStatus', courses: [1] },
        'Maths 5B has 28 students. Attendance is 93.40%. 1 student is at risk.',
    ],
    [{ intent: 'open', screen: 'attendance', courses: [0] }, 'Opening attendance for Maths 5A.'],
    [{ intent: 'open', screen: 'attendance', courses: [0, 1] }, 'Which course do you mean?'],
    [{ intent: 'courseStatus', courses: [7] }, 'Which course do you mean?'],
    [{ intent: 'unknown', courses: [] }, "I didn't understand; try 'open attendance for [course]'"],
])('a recording heard as %j is answered from the app’s own figures', async (choice, reply) => {
    const answer = ({ file }) =>
        file ? { body: { text: 'maths' } } : chatReply({ screen: 'none', ...choice });
    expect(
        await run('voiceIntent', { ...FIGURES, audio: { base64: 'AAAA', mimeType: 'audio/mp4' } }, answer),
    ).toMatchObject({ transcript: 'maths', reply });
});
