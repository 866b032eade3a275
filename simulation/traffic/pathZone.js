import { BRAKE_DECELERATION_MPS2 } from "../physics/controls";
import { toLocalPoint } from "../geometry/frames";

const ZONE_REACH_M = 2.5;
const ZONE_SIDE_M = 0.7;
const WARNING_MARGIN_M = 0.2;
const WARNING_HORIZONS_S = [0, 0.6, 1.2];

const point = { x: 0, y: 0, z: 0 };

const isInZone = (body, learner, direction, curbs, horizonS, marginM) => {
	if (!body.isActive) return false;
	const leadM = body.speedMps * horizonS;
	point.x = body.x + leadM * Math.cos(body.headingRad);
	point.y = body.y + leadM * Math.sin(body.headingRad);
	const isOnSidewalk = (point.y - curbs[0].y) * (point.y - curbs[1].y) > 0;
	if (isOnSidewalk) return false;

	const { box } = learner;
	const paddingM = body.widthM / 2 + marginM;
	const shiftM = (direction * ZONE_REACH_M) / 2;
	toLocalPoint(box, point, point);
	return (
		Math.abs(point.x - shiftM) <= box.lengthM / 2 + Math.abs(shiftM) + paddingM &&
		Math.abs(point.y) <= box.widthM / 2 + ZONE_SIDE_M + paddingM
	);
};

/** The path zone is the roadway beside the car and beyond the bumper that leads in `direction`. */
export const isInPathZone = (body, learner, direction, curbs) =>
	isInZone(body, learner, direction, curbs, 0, 0);

/** True when the car must brake now to stand still before `body` is in its path zone. */
export const isEnteringPathZone = (body, learner, direction, curbs) => {
	const marginM = WARNING_MARGIN_M + learner.speedMps ** 2 / BRAKE_DECELERATION_MPS2;
	for (let index = 0; index < WARNING_HORIZONS_S.length; index++) {
		if (isInZone(body, learner, direction, curbs, WARNING_HORIZONS_S[index], marginM)) return true;
	}
	return false;
};
