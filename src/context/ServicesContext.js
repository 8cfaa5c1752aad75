import { createContext, useContext } from 'react';

/** What `createServices` built, and the `session` that uses it. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
