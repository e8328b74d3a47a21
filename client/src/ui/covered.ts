import { createContext } from "react";

/** True inside a screen that another one lies over. */
export const CoveredContext = createContext(false);
