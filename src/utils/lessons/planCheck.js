import { sumOf } from '../common/lists';
import { foldText } from '../common/text';

const LEAD_IN =
    '(?:(?:students|pupils|children|learners|they|we|i) (?:will|can|should) (?:be able to )?|to )?';
const UNOBSERVABLE = new RegExp(`^${LEAD_IN}(know|understand|learn|appreciate)\\b`, 'i');
const PLACEHOLDER = /\[[A-Za-z][A-Za-z ]{3,}\]|\b(?:TODO|TBD|TBC|XXX)\b|\?\?\?|[Ll]orem ipsum/;

export const plannedMinutes = (activities) => sumOf(activities, ({ minutes }) => minutes || 0);

/** "50 min planned, 5 over" */
export function minutesLabel(activities, duration) {
    const planned = plannedMinutes(activities);
    if (planned === duration) return `${planned} min planned`;
    return `${planned} min planned, ${Math.abs(planned - duration)} ${planned > duration ? 'over' : 'to spare'}`;
}

function lineHints(lines, noun) {
    const folded = lines.map((line) => foldText(line.trim()));
    const repeated = lines.find((line, index) => folded[index] && folded.indexOf(folded[index]) < index);
    return [
        folded.includes('') && `One ${noun} is blank.`,
        repeated && `“${repeated.trim()}” appears twice.`,
    ];
}

/** Quiet hints. None of them stops a plan from being saved. */
export function checkPlan({ objectives, activities, resources, durationMin, homework, support, extension }) {
    const vague = objectives.map((objective) => UNOBSERVABLE.exec(objective.trim())).find(Boolean);
    const texts = [
        ...objectives,
        ...activities.flatMap(({ title, description }) => [title, description]),
        ...resources,
        homework,
        support,
        extension,
    ];
    const placeholder = texts.map((text) => PLACEHOLDER.exec(text ?? '')).find(Boolean);
    const planned = plannedMinutes(activities);
    return [
        activities.length > 0 &&
            durationMin > 0 &&
            planned !== durationMin &&
            `The activities take ${planned} minutes of a ${durationMin}-minute lesson.`,
        !objectives.some((objective) => objective.trim()) && 'There is no objective yet.',
        vague && `It is hard to see a student “${vague[1].toLowerCase()}”. Try explain, show or solve.`,
        ...lineHints(objectives, 'objective'),
        ...lineHints(
            activities.map(({ title }) => title),
            'activity',
        ),
        ...lineHints(resources, 'resource'),
        placeholder && `“${placeholder[0]}” looks like a leftover placeholder.`,
    ].filter(Boolean);
}
