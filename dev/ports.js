export const PROJECT_ID = 'demo-bellbook';

export const DEV_PORTS = {
    app: 8081,
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    websocket: 9150,
    eventarc: 9299,
    tasks: 9499,
};

/** Apart from the ones above, so that tests can run beside `npm run dev` and never touch its accounts. */
export const TEST_PORTS = Object.fromEntries(
    Object.entries(DEV_PORTS).map(([name, port]) => [name, port + 10_000]),
);
