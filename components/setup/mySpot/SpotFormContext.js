import { createContext } from "react";

/** What is typed into MySpotForm. It bypasses the sheet, which so does not render on a keystroke. */
export const SpotFormContext = createContext(null);
