import { COURSE_COLORS } from '../../config/choices';

/** "Maths 5A": the group tells apart two courses of one name, unless the name already has it. */
export const courseTitle = ({ name, group }) =>
    !group || ` ${name} `.includes(` ${group} `) ? name : `${name} ${group}`;

export const tracksCatchUp = ({ catchUp, level }) =>
    catchUp ?? (level !== 'preschool' && level !== 'university');

export const keepsDailyLog = ({ level }) => level === 'preschool';

export function leastUsedColor(courses) {
    const uses = (color) => courses.filter((course) => course.color === color).length;
    return Object.keys(COURSE_COLORS).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
