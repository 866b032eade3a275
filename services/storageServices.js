export const createStorageServices = () => ({});
