export const createFakeStorageServices = () => ({});
