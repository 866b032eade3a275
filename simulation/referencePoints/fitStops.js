// The stops before and after the entry. Their position hardly matters, so each takes the best
// landmark near it without planning again.
import { getEndPose } from "../kinematics";
import { getLegSegments } from "../planner/routes";
import { findFirstResult } from "../search";
import { getCandidates } from "./candidates";
import { findBestLandmark } from "./landmarks";

const FORWARD_APPROACH_M = 4;
/** How far past the first turn a reversing maneuver stops. */
const SETUP_RANGE_M = { minM: 0.4, maxM: 1.9, nominalM: 1 };
/** A turn without a landmark is a stated distance from the stop, which is exact below 1 m. */
const SHORT_SETUP_RANGE_M = { minM: 0.3, maxM: 0.99, nominalM: 0.6 };
const BAY_DEPTH_SLACK_M = 0.18;

const fitStraight = (sight, textKey, pose, range) => {
	const landmark = findFirstResult([false, true], (includesReserve) =>
		findBestLandmark(sight, getCandidates(sight, textKey, includesReserve), pose, 0, range),
	);
	return { textKey, steerRad: 0, distanceM: landmark?.distanceM ?? range.nominalM, landmark };
};

/** Replaces the first leg, which is only a position on the approach line, with the drive to it. */
const fitApproach = ({ layout }, sight, { start, legs }) => {
	if (!start.sideGapM) return { startPose: layout.startPose, legs };
	const { sideGapM } = start;
	const [turnLeg, ...laterLegs] = legs;
	const turnPose = { ...start.pose, x: turnLeg.distanceM };

	if (layout.maneuver.entry === "forward") {
		return {
			startPose: { ...turnPose, x: turnPose.x - FORWARD_APPROACH_M },
			legs: [{ ...turnLeg, distanceM: FORWARD_APPROACH_M, sideGapM }, ...laterLegs],
		};
	}
	const textKey = layout.siteType === "lot" ? "passBay" : "pullAlongside";
	const setupLeg = fitStraight(
		sight,
		textKey,
		turnPose,
		turnLeg.landmark ? SETUP_RANGE_M : SHORT_SETUP_RANGE_M,
	);
	const approachM = Math.round(turnPose.x + setupLeg.distanceM - layout.startPose.x);
	return {
		startPose: { ...turnPose, x: turnPose.x + setupLeg.distanceM - approachM },
		legs: [
			{ ...setupLeg, distanceM: approachM, sideGapM },
			{ ...turnLeg, distanceM: -setupLeg.distanceM },
			...laterLegs,
		],
	};
};

/** Returns the whole path of a fitted `route`: { startPose, legs }. */
export const fitStops = (space, sight, route) => {
	const { startPose, legs } = fitApproach(space, sight, route);
	const { textKey, distanceM } = legs.at(-1);
	if (textKey !== "enterBay") return { startPose, legs };

	const earlierLegs = legs.slice(0, -1);
	const pose = getEndPose(startPose, earlierLegs.flatMap(getLegSegments), space.vehicle.wheelbaseM);
	const slackM = Math.min(BAY_DEPTH_SLACK_M, Math.abs(distanceM) / 2);
	const range = { minM: distanceM - slackM, maxM: distanceM + slackM, nominalM: distanceM };
	return { startPose, legs: [...earlierLegs, fitStraight(sight, textKey, pose, range)] };
};
