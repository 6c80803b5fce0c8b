import { createContext } from 'react';

/** The element that the entry point adds below the sign-in form, or null. */
export const SignInExtrasContext = createContext(null);
