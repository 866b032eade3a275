export const createDrivingServices = () => ({});
