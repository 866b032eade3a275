export const createFakeDrivingServices = () => ({});
