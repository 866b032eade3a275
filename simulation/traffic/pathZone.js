// The path zone is the roadway that the car would sweep in this gear with this wheel, with a margin.
import { getPointClearanceM } from "../geometry/boxes";
import { advancePose } from "../kinematics";
import { BRAKE_DECELERATION_MPS2 } from "../physics/controls";
import { getVehicleBox } from "../vehicle";

/** The travel of the leading corner that moves furthest. */
export const ZONE_REACH_M = 2.5;
/** Less than the gap that a road user keeps, so passing beside the car is outside the zone. */
const ZONE_MARGIN_M = 0.35;
const ZONE_INTERVAL_COUNT = 5;
/** An instructor also waits for a cyclist who passes beside the zone. */
const WARNING_MARGIN_M = 0.9;
const WARNING_HORIZONS_S = [0, 0.6, 1.2];

const futureBody = {};
const sweptPose = {};
const sweptBox = {};

/** Returns the speed of the outer corner that is `leadM` from the rear axle, over that of the axle. */
const getCornerSpeedRatio = ({ wheelbaseM, widthM }, steerRad, leadM) => {
	const curvature = Math.abs(Math.tan(steerRad)) / wheelbaseM;
	return Math.hypot(1 + (curvature * widthM) / 2, curvature * leadM);
};

const isNearSweep = (body, { pose, vehicle, box }, direction, steerRad, marginM) => {
	const radiusM = body.widthM / 2 + marginM;
	let gapM = getPointClearanceM(box, body) - radiusM;
	if (gapM > ZONE_REACH_M) return false;
	const { lengthM, wheelbaseM, frontOverhangM, rearOverhangM } = vehicle;
	const leadM = direction > 0 ? wheelbaseM + frontOverhangM : rearOverhangM;
	const spacingM =
		ZONE_REACH_M / getCornerSpeedRatio(vehicle, steerRad, leadM) / ZONE_INTERVAL_COUNT;
	const maxApproachM = spacingM * getCornerSpeedRatio(vehicle, steerRad, lengthM);
	let index = 0;
	while (gapM > 0) {
		// The gap cannot close in fewer intervals.
		index += Math.ceil(gapM / maxApproachM);
		if (index > ZONE_INTERVAL_COUNT) return false;
		advancePose(pose, steerRad, direction * index * spacingM, wheelbaseM, sweptPose);
		gapM = getPointClearanceM(getVehicleBox(vehicle, sweptPose, sweptBox), body) - radiusM;
	}
	return true;
};

const isOnRoadway = ({ isActive, y }, curbs) =>
	isActive && (y - curbs[0].y) * (y - curbs[1].y) <= 0;

export const isInPathZone = (body, learner, direction, curbs) =>
	isOnRoadway(body, curbs) &&
	isNearSweep(body, learner, direction, learner.steerRad, ZONE_MARGIN_M);

/** True when the car must brake now to stand still before `body` is near its path zone. */
export const isEnteringPathZone = (body, learner, direction, curbs) => {
	const { speedMps, steerRad, targetSteerRad } = learner;
	const marginM = WARNING_MARGIN_M + speedMps ** 2 / BRAKE_DECELERATION_MPS2;
	futureBody.widthM = body.widthM;
	futureBody.isActive = body.isActive;
	for (let index = 0; index < WARNING_HORIZONS_S.length; index++) {
		const leadM = body.speedMps * WARNING_HORIZONS_S[index];
		futureBody.x = body.x + leadM * Math.cos(body.headingRad);
		futureBody.y = body.y + leadM * Math.sin(body.headingRad);
		if (!isOnRoadway(futureBody, curbs)) continue;
		if (isNearSweep(futureBody, learner, direction, steerRad, marginM)) return true;
		// A turning wheel moves the zone faster than the car can stop.
		if (
			targetSteerRad !== steerRad &&
			isNearSweep(futureBody, learner, direction, targetSteerRad, marginM)
		)
			return true;
	}
	return false;
};
