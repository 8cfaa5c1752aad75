import { MEALS, MOODS } from '../../config/choices';
import { isEnrolledOn } from '../attendance/enrolment';
import { isAway } from '../attendance/rate';
import { comparePlain, dotted } from '../common/text';

const RUN_OF_DAYS = 3;

const isOfConcern = ({ mood, ate }) => mood === 'sad' || mood === 'upset' || ate === 'none';

/** One child's [{ log, inRun }], latest first. `inRun` marks three or more logged days of concern in a row. */
export function timelineOf(logs) {
    const timeline = [...logs]
        .sort((a, b) => comparePlain(b.date, a.date))
        .map((log) => ({ log, inRun: false }));
    let run = 0;
    timeline.forEach(({ log }, index) => {
        run = isOfConcern(log) ? run + 1 : 0;
        if (run >= RUN_OF_DAYS)
            for (let back = 0; back < RUN_OF_DAYS; back += 1) timeline[index - back].inRun = true;
    });
    return timeline;
}

export const changeNoticed = (logs) => Boolean(timelineOf(logs)[0]?.inRun);

/** Those who are here on that date and have no entry for it. */
export function unloggedChildren({ students, logs, roll, date }) {
    const logged = new Set(logs.filter((log) => log.date === date).map(({ studentId }) => studentId));
    return students.filter(
        (student) =>
            isEnrolledOn(student, date) &&
            !logged.has(student.id) &&
            !isAway(roll?.marks.get(student.id)?.status),
    );
}

export function logSummary({ mood, ate, slept, sleepMinutes, bathroomCount, accident }) {
    const sleep = sleepMinutes ? `Slept ${sleepMinutes} min` : 'Slept';
    return dotted(
        MOODS[mood],
        `Ate ${MEALS[ate].toLowerCase()}`,
        slept ? sleep : 'No sleep',
        bathroomCount > 0 && `Bathroom\u00a0${bathroomCount}`,
        accident && 'Accident',
    );
}
