import { rollOn } from '../utils/attendance/rolls';
import { unloggedChildren } from '../utils/dailyLog/dailyLog';
import { useRecords, useRolls, useStudents } from './useRecords';

export function useUnlogged(courseId, date) {
    const day = { from: date, to: date };
    return unloggedChildren({
        students: useStudents(courseId),
        logs: useRecords('dailyLogs', courseId, day),
        roll: rollOn(useRolls(courseId, day), date),
        date,
    });
}
