export const createFakeInCarServices = () => ({});
