import { createContext, use } from "react";

export const RestartContext = createContext(() => {});

/** Starts the app afresh from storage, so that nothing stays in memory. */
export const useRestart = () => use(RestartContext);
