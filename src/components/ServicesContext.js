import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Components use `clock`, `appInfo` and `nativeViews`. Every other service is behind a thunk. */
export const useServices = () => useContext(ServicesContext);
