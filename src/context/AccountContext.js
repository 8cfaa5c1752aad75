import { createContext, useContext } from 'react';

/** The session's state while an account is open: { user, account }. */
export const AccountContext = createContext(null);

export const useAccount = () => useContext(AccountContext);
