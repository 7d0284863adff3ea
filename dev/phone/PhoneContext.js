import {createContext} from 'react';

/** Gives the stand-in views {preview, phone}, the objects of the host page. */
export const PhoneContext = createContext(null);
