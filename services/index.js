import { createDrivingServices } from "./drivingServices";
import { createInCarServices } from "./inCarServices";
import { createStorageServices } from "./storageServices";

export const createDeviceServices = () => ({
	...createStorageServices(),
	...createDrivingServices(),
	...createInCarServices(),
});
