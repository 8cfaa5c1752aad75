const clip = (text, length) => Array.from(text).slice(0, length).join('');
const sentence = (text) => `${text[0].toUpperCase()}${text.slice(1).replace(/[.\s]+$/, '')}.`;

export function lessonPlan({ topic, gradeLevel, context }) {
    const subject = `“${topic}”`;
    return {
        objectives: [
            `Describe ${subject} in their own words, with one example.`,
            `Use ${subject} to solve a problem they have not seen before.`,
        ],
        activities: [
            {
                title: 'What do we know?',
                minutes: 5,
                description: `Ask: “Where have you met ${topic} before?” Collect answers on the board.`,
            },
            {
                title: 'Worked example',
                minutes: 12,
                description: `Model one example of ${subject}, pitched at ${gradeLevel || 'this class'}. Show a common mistake and ask what went wrong.`,
            },
            {
                title: 'Practice in pairs',
                minutes: 20,
                description: `Pairs work three tasks, then write one for another pair.${context && ` Keep in mind: ${clip(context, 300)}`}`,
            },
            {
                title: 'Exit ticket',
                minutes: 8,
                description: `Each student explains ${subject} in two sentences.`,
            },
        ],
        resources: ['Board and markers', `Task cards on ${topic}`, 'Exit slips'],
        support: 'Give a half-finished example to complete.',
        extension: `Find a case where ${subject} does not apply, and say why.`,
    };
}

export function revisedSection({ revise: { section, instruction, plan }, ...brief }) {
    const current = plan[section].length > 0 ? plan[section] : lessonPlan(brief)[section];
    const revised = (text) => `${clip(text, 150)} (${clip(instruction, 80)})`;
    return {
        [section]: current.map((item) =>
            section === 'activities'
                ? { ...item, title: item.title || 'Activity', description: revised(item.description) }
                : revised(item),
        ),
    };
}

const subjectOf = ({ prompt, plan }) => clip(plan?.topic ?? prompt, 80);

export function worksheet(input) {
    const title = subjectOf(input);
    const tasks = input.plan?.objectives.length
        ? input.plan.objectives
        : [`Say what you know about ${title}.`, 'Give two examples.', 'Write a question for a partner.'];
    return {
        title,
        body: [
            'Answer in full sentences.',
            ...tasks.map((task, index) => `${index + 1}. ${task}\n\n${'_'.repeat(30)}`),
        ].join('\n\n'),
    };
}

export function presentation(input) {
    const title = subjectOf(input);
    const { objectives, activities } =
        input.plan ?? lessonPlan({ topic: title, gradeLevel: '', context: '' });
    const bullets = (lines) =>
        lines
            .filter(Boolean)
            .slice(0, 5)
            .map((line) => clip(line, 240));
    return {
        title,
        slides: [
            { title, bullets: bullets(objectives) },
            ...activities.map((step) => ({
                title: step.title || title,
                bullets: bullets(step.description.split(/(?<=\.)\s+/)),
            })),
        ],
    };
}

export const observation = ({ idea, firstName = 'this student' }) => ({
    text: `In class, I noticed the following about ${firstName}: ${sentence(clip(idea, 800))} As a next step, we will agree on one small goal and review it together.`,
});

export const analysis = ({ courses }) => ({
    aspects: courses
        .slice(0, 6)
        .map(
            ({ name, attendanceRate, atRiskCount, studentCount }) =>
                `${name}: ${attendanceRate === undefined ? 'no attendance yet' : `attendance is ${attendanceRate}%`}, with ${atRiskCount} of ${studentCount} at risk.`,
        ),
    suggestions: courses
        .flatMap(({ name, atRisk, topics }) => [
            ...atRisk.slice(0, 2).map(({ firstName }) => `Check in with ${firstName} in ${name}.`),
            ...topics.slice(0, 1).map((topic) => `Revisit “${topic}” in ${name}.`),
        ])
        .slice(0, 6),
});
