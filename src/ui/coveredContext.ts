import { createContext } from 'react';

/** True while a full-screen layer, such as the app lock, hides the screens. */
export const IsCoveredContext = createContext(false);
