import { createFakeDrivingServices } from "./drivingServices";
import { createFakeInCarServices } from "./inCarServices";
import { createFakeStorageServices } from "./storageServices";

export const createFakeServices = () => ({
	...createFakeStorageServices(),
	...createFakeDrivingServices(),
	...createFakeInCarServices(),
});
