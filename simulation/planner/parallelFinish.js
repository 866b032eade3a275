import { toRadians } from "../geometry/angles";
import { countCorrections } from "../rules/moves";
import { measurePose } from "../rules/passLimits";
import { getFreeLengthM } from "./approach";
import {
	appendClearLegs,
	appendLegToLimit,
	createArcLeg,
	FULL_LEFT,
	FULL_RIGHT,
	getLastLegLengthM,
	MIN_LEG_M,
} from "./routes";
import { sweepSegment } from "./space";

/** The last arc may come this close, where that saves a change of gear. */
const FINAL_ARC_CLEARANCE_M = 0.15;
/** A smaller angle is not worth a change of gear, and a driver cannot see it. */
const MIN_STRAIGHTENING_RAD = toRadians(1);
const SPOT_MARGIN_M = 0.06;
/** A gap is a cue only if it keeps shrinking within this distance, instead of being grazed. */
const OVERRUN_M = 0.25;
const MIN_CENTERING_M = 0.2;
const MAX_CENTERING_M = 1.5;

export const getTargetCurbDistanceM = ({ layout }) =>
	measurePose(layout, layout.targetPose).curbDistanceM;

/** Appends the straight toward the middle of the spot, unless it would count as another move. */
export const appendCentering = (space, route, clearanceM) => {
	const offsetM = space.layout.targetPose.x - route.pose.x;
	const freeLengthM = getFreeLengthM(space);
	const isInsideSpot = Math.abs(offsetM) <= freeLengthM - SPOT_MARGIN_M;
	if (isInsideSpot && offsetM < MIN_CENTERING_M) return route;
	const distanceM = isInsideSpot ? Math.min(offsetM, MAX_CENTERING_M) : offsetM;
	return appendClearLegs(space, route, [{ textKey: "center", steerRad: 0, distanceM }], clearanceM);
};

const endsGrazing = (space, { pose, legs }) => {
	const { steerRad, distanceM, limit } = legs.at(-1);
	const overrun = { steerRad, distanceM: Math.sign(distanceM) * OVERRUN_M };
	const limitSpace = limit.curbIndex === 0 ? { ...space, shapes: [] } : space;
	return !sweepSegment(limitSpace, pose, overrun, 0.75 * limit.gapM).limit;
};

/**
 * Alternates full-lock arcs, each up to `clearanceM` from what is in its way, until the car is
 * parallel to the curb. `direction` is that of the first arc.
 */
export const appendAlignment = (space, route, options) => {
	const { direction = -1, clearanceM, minCorrectionCount = 0, maxCorrectionCount } = options;
	const { maneuver } = space.layout;
	let current = route;

	for (let index = 0; index < 2 * maxCorrectionCount + 2; index++) {
		const { headingRad } = current.pose;
		const legDirection = index % 2 === 0 ? direction : -direction;
		const steerRad = legDirection * headingRad < 0 ? FULL_LEFT : FULL_RIGHT;
		const isEntry = index === 0 && direction < 0 && steerRad === FULL_LEFT;
		const arc = createArcLeg(space, isEntry ? "counterSteer" : "correct", steerRad, -headingRad);

		const limited = appendLegToLimit(space, current, arc, clearanceM);
		const finalArc = { ...arc, textKey: isEntry ? arc.textKey : "straighten", isAligned: true };
		const legs = [...current.legs, finalArc];
		const hasEnoughCorrections = countCorrections(maneuver, legs) >= minCorrectionCount;
		if (!limited.legs.at(-1).limit) return hasEnoughCorrections ? { ...limited, legs } : null;
		if (hasEnoughCorrections && clearanceM > FINAL_ARC_CLEARANCE_M) {
			const aligned = appendClearLegs(space, current, [finalArc], FINAL_ARC_CLEARANCE_M);
			if (aligned) return aligned;
		}
		if (getLastLegLengthM(limited) < MIN_LEG_M || endsGrazing(space, limited)) return null;
		if (Math.abs(limited.pose.headingRad) < MIN_STRAIGHTENING_RAD) return limited;
		current = limited;
	}
	return null;
};
