const SCREEN_WORDS = {
    attendance: /attendance|roll|register/,
    grades: /grade/,
    dailyLog: /\blog\b/,
    students: /student/,
    analysis: /analysis/,
    planner: /planner|week/,
    lessons: /lesson/,
    materials: /material/,
    tasks: /task/,
    reports: /report/,
    settings: /setting/,
    courses: /course/,
    today: /today/,
};

const wordsOf = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];

function intentOf(said, screen) {
    if (/\b(open|show|go to|take)\b/.test(said) && screen) return 'open';
    if (/task|to-?do/.test(said)) return 'pendingTasks';
    return /status|how is|how's|doing/.test(said) ? 'courseStatus' : 'unknown';
}

/** Matches keywords, and picks the courses that share the most words with the command. */
export function chooseIntent({ transcript, courses }) {
    const said = transcript.toLowerCase();
    const screen = Object.keys(SCREEN_WORDS).find((name) => SCREEN_WORDS[name].test(said));
    const shared = courses.map(
        ({ name }) => wordsOf(name).filter((word) => wordsOf(said).includes(word)).length,
    );
    const most = Math.max(1, ...shared);
    return {
        intent: intentOf(said, screen),
        screen: screen ?? 'none',
        courses: courses.filter((course, at) => shared[at] === most).map(({ index }) => index),
    };
}
