/** A phone runs one copy of the app, so the account is always this copy's to hold. */
export const accountLock = {
    hold: async () => () => {},
};
