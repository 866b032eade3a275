export const createInCarServices = () => ({});
