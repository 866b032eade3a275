export const createBrowserDrivingServices = () => ({});
