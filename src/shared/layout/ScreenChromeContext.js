import { createContext } from 'react';

/** The elements that the app adds to every screen: `syncBadge`, `settingsButton` and `banner`. */
export const ScreenChromeContext = createContext({});
