// Stored values and the words a teacher sees for them, in the order they are offered.
export const LEVELS = {
    preschool: 'Preschool',
    elementary: 'Elementary',
    middle: 'Middle school',
    high: 'High school',
    university: 'University',
};

export const STATUSES = { present: 'Present', absent: 'Absent', late: 'Late', excused: 'Excused' };

export const MEALS = { all: 'All', some: 'Some', none: 'None' };

export const MOODS = { happy: 'Happy', calm: 'Calm', sad: 'Sad', upset: 'Upset', tired: 'Tired' };

export const MATERIAL_TYPES = { text: 'Worksheet', image: 'Image', presentation: 'Presentation' };

export const COURSE_COLORS = {
    teal: 'Teal',
    rust: 'Rust',
    plum: 'Plum',
    olive: 'Olive',
    indigo: 'Indigo',
    rose: 'Rose',
    ochre: 'Ochre',
    slate: 'Slate',
};
