import { createBrowserDrivingServices } from "./drivingServices";
import { createBrowserInCarServices } from "./inCarServices";
import { createBrowserStorageServices } from "./storageServices";

export const createBrowserServices = () => ({
	...createBrowserStorageServices(),
	...createBrowserDrivingServices(),
	...createBrowserInCarServices(),
});
