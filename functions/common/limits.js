/** The limits that the app and the functions both hold input to. */
export const SHARED_LIMITS = {
    name: 80,
    title: 200,
    line: 500,
    note: 2000,
    worksheet: 20000,
    namesPerPhoto: 60,
    planItems: 30,
    lessonMinutesMin: 5,
    lessonMinutesMax: 480,
    slides: 40,
    bulletsPerSlide: 12,
    requestRows: 200,
};
