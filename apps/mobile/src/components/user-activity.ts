import { createContext } from 'react';

/** Called on each press and keystroke, also inside a sheet. Parent mode's idle lock provides it. */
export const UserActivityContext = createContext<() => void>(() => undefined);
