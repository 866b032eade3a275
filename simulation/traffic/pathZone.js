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

/** Returns the signed travel of the rear axle that takes the outer leading corner ZONE_REACH_M. */
const getAxleReachM = (
	{ wheelbaseM, frontOverhangM, rearOverhangM, widthM },
	direction,
	steerRad,
) => {
	const curvature = Math.abs(Math.tan(steerRad)) / wheelbaseM;
	const leadM = direction > 0 ? wheelbaseM + frontOverhangM : rearOverhangM;
	return (direction * ZONE_REACH_M) / Math.hypot(1 + (curvature * widthM) / 2, curvature * leadM);
};

const isNearSweep = (body, { pose, vehicle, box }, direction, steerRad, marginM) => {
	const radiusM = body.widthM / 2 + marginM;
	if (getPointClearanceM(box, body) > ZONE_REACH_M + radiusM) return false;
	const spacingM = getAxleReachM(vehicle, direction, steerRad) / ZONE_INTERVAL_COUNT;
	for (let index = 0; index <= ZONE_INTERVAL_COUNT; index++) {
		advancePose(pose, steerRad, index * spacingM, vehicle.wheelbaseM, sweptPose);
		getVehicleBox(vehicle, sweptPose, sweptBox);
		if (getPointClearanceM(sweptBox, body) <= radiusM) return true;
	}
	return false;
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
	Object.assign(futureBody, body);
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
