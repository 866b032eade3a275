export const createBrowserStorageServices = () => ({});
