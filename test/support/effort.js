/** TEST_LONG=1 turns the quick fault tests into the long run. */
export const runs = (quick, long) => (process.env.TEST_LONG ? long : quick);

export const SEED = Number(process.env.TEST_SEED ?? 20270108);
