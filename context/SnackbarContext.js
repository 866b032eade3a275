import { createContext, useContext } from "react";

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, tone)`, where `tone` is "success" (default) or "error". */
export const useSnackbar = () => useContext(SnackbarContext);
