export const createBrowserInCarServices = () => ({});
