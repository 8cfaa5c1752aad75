import { SHARED_LIMITS } from '../../functions/common/limits';

const MEGABYTE = 1024 * 1024;

/** Sizes past which input is refused. Text limits count UTF-16 units, as `String.length` does. */
export const LIMITS = {
    ...SHARED_LIMITS,
    label: 40,
    studentsPerCourse: 1000,
    slotsPerCourse: 120,
    classListBytes: 2 * MEGABYTE,
    unzippedBytes: 10 * MEGABYTE,
    recordingSeconds: 30,
    score: 100000,
    bathroomVisits: 30,
    sleepMinutes: 720,
};
