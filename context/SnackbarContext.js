import { createContext, useContext } from "react";

export const SnackbarContext = createContext(null);

/** Holds the function to which the focused screen's header reports its height. */
export const HeaderHeightContext = createContext(() => {});

/** Returns `showSnackbar(message, tone)`, where `tone` is "success" (default) or "error". */
export const useSnackbar = () => useContext(SnackbarContext);
