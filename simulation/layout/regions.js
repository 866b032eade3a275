import { getBoxBounds } from "../geometry/boxes";
import { getVehicleBox } from "../vehicle";

/** Returns the region that holds the spot of `layout` and the car's body at each of `poses`. */
export const getPathRegion = (layout, poses, marginM = 0.6) => {
	let { minX, maxX, minY, maxY } = getBoxBounds(layout.spot);
	for (const pose of poses) {
		const bounds = getBoxBounds(getVehicleBox(layout.vehicle, pose));
		minX = Math.min(minX, bounds.minX);
		maxX = Math.max(maxX, bounds.maxX);
		minY = Math.min(minY, bounds.minY);
		maxY = Math.max(maxY, bounds.maxY);
	}
	return { minX: minX - marginM, maxX: maxX + marginM, minY: minY - marginM, maxY: maxY + marginM };
};

/** Returns `region` grown by `depthM` on the side of the spot, away from the road. */
export const extendRegionBehindSpot = (region, { roadSign }, depthM) =>
	roadSign > 0
		? { ...region, minY: region.minY - depthM }
		: { ...region, maxY: region.maxY + depthM };
