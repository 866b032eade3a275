import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the device services that the entry point passed to App. */
export const useServices = () => useContext(ServicesContext);
