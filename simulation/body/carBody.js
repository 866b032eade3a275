import { getGreenhouse, getPanelOffset, getPanelPoint, REAR_PILLAR_RADII_M } from "./greenhouse";
import { getCornerPoint, getEndLevel, LAMP_DEPTHS_M } from "./lowerBody";
import { getProportions } from "./proportions";
import { createPoint } from "../geometry/vectors";
import { memoize } from "../memoize";

/** The angle on the corner arc of the middle of a lamp, which wraps from the end to the flank. */
const LAMP_CENTER_RAD = Math.PI / 6;

const getLeftFeatures = (body) => {
	const { beltZ, deviations, halfWidthM, panels, wheelRadiusM } = body;
	const getEndPoint = (end, angleRad, z) =>
		getCornerPoint(body, end, angleRad, getEndLevel(body, end, z));
	const lampDepthM = (LAMP_DEPTHS_M.top + LAMP_DEPTHS_M.bottom) / 2;
	const cornerDepthM = LAMP_DEPTHS_M.bottom + 0.01;
	const getHandlePoint = (x) =>
		createPoint(x + deviations.handleXM, halfWidthM + 0.012, beltZ - 0.08 + deviations.handleZM);
	const pillarZ = beltZ + 0.25;
	const getPillarPoint = (x) => getPanelPoint(panels.left, x, pillarZ);

	return {
		frontCorner: getEndPoint("front", Math.PI / 4, body.noseZ - cornerDepthM),
		rearCorner: getEndPoint("rear", Math.PI / 4, beltZ - cornerDepthM),
		headlight: getEndPoint("front", LAMP_CENTER_RAD, body.noseZ - lampDepthM),
		tailLight: getEndPoint("rear", LAMP_CENTER_RAD, beltZ - lampDepthM),
		reversingLight: getEndPoint("rear", LAMP_CENTER_RAD, beltZ - LAMP_DEPTHS_M.bottom),
		frontWheel: createPoint(body.wheelbaseM, body.wheelY, wheelRadiusM),
		rearWheel: createPoint(0, body.wheelY, wheelRadiusM),
		doorMirror: createPoint(
			body.cowlX - 0.14 - 0.19 * body.windshieldRake + deviations.mirrorXM,
			halfWidthM + 0.09 + deviations.mirrorYM,
			beltZ + 0.072 + deviations.mirrorZM,
		),
		frontHandle: getHandlePoint(body.bPillarX + 0.16),
		rearHandle: getHandlePoint(body.rearDoorX + 0.11),
		aPillar: getPillarPoint(getPanelOffset(panels.front, pillarZ) - 0.04),
		bPillar: getPillarPoint(body.bPillarX),
		rearPillar: getPillarPoint(getPanelOffset(panels.rear, pillarZ) + REAR_PILLAR_RADII_M.x),
	};
};

const getFeatures = (body) => {
	const rearPlateZ = body.bumperZ + 0.11;
	const rearPlateX = body.rearX + getEndLevel(body, "rear", rearPlateZ).rear;
	const features = {
		frontPlate: createPoint(body.frontX, 0, body.bumperZ - 0.07),
		rearPlate: createPoint(rearPlateX, 0, rearPlateZ),
	};
	const leftFeatures = getLeftFeatures(body);
	for (const name of Object.keys(leftFeatures)) {
		const point = leftFeatures[name];
		features[`${name}L`] = point;
		features[`${name}R`] = createPoint(point.x, -point.y, point.z);
	}
	return features;
};

/**
 * Returns the shape of a car of the given `dimensions` ({ lengthM, widthM, bodyStyle?,
 * wheelbaseM? }) in the car frame. The meshes and the reference points are both derived from it.
 */
export const getCarBody = memoize((dimensions) => {
	const proportions = getProportions(dimensions);
	const body = Object.assign(proportions, getGreenhouse(proportions));
	return Object.assign(body, { features: getFeatures(body) });
});
