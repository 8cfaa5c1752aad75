import fc from 'fast-check';

// A fixed seed keeps a failure repeatable; TEST_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270108) });
