import { toRadians } from "../geometry/angles";
import { createRange } from "../geometry/scalars";
import { findMinimum } from "../search";
import { createStageRange, getFreeLengthM } from "./approach";
import {
	appendClearLegs,
	appendLegToLimit,
	createArcLeg,
	FULL_LEFT,
	FULL_RIGHT,
	getLastLegLengthM,
	MIN_LEG_M,
	startRoute,
} from "./routes";
import { CLEARANCES_M } from "./space";
import { verifyTemplate } from "./templates";

const MAX_CORRECTION_COUNT = 6;
const MAX_REVERSE_M = 1.5;
const EXIT_TURN_RAD = toRadians(30);
const EXIT_ANGLES_RAD = createRange(24, 72, 4).map(toRadians);
const EXIT_STRAIGHT_M = 2;
const MIN_STRAIGHT_M = 0.2;
const LANE_SLACK_M = 0.45;

/** Appends the arcs after which full left lock clears the car in front, or returns null. */
export const appendSpotExit = (space, route, clearanceM) => {
	let current = route;
	for (let count = 0; count <= MAX_CORRECTION_COUNT; count++) {
		const legCount = current.legs.length;
		for (const steerRad of [FULL_LEFT, FULL_RIGHT]) {
			const arc = createArcLeg(space, "workOut", steerRad, EXIT_TURN_RAD);
			const limited = appendLegToLimit(space, current, arc, clearanceM);
			if (steerRad === FULL_LEFT && !limited.legs.at(-1).limit) return current;
			if (getLastLegLengthM(limited) >= MIN_LEG_M) current = limited;
		}
		if (current.legs.length === legCount) return null;
	}
	return null;
};

const createStages = (space, exitRad) => {
	const radiusM = space.vehicle.turningRadiusM;
	return [
		{
			textKey: "swingOut",
			steerRad: FULL_LEFT,
			getRange: ({ headingRad }) => {
				const nominalM = radiusM * (exitRad - headingRad);
				return createStageRange(nominalM, nominalM + radiusM * toRadians(9), nominalM);
			},
		},
		{
			textKey: "passCorner",
			steerRad: 0,
			getRange: ({ y, headingRad }) => {
				const offsetM = space.layout.targetPose.y - y - radiusM * (1 - Math.cos(headingRad));
				const getDistanceM = (slackM) => (offsetM + slackM) / Math.sin(headingRad);
				const minM = Math.max(MIN_STRAIGHT_M, getDistanceM(-LANE_SLACK_M));
				const maxM = getDistanceM(LANE_SLACK_M);
				return minM > maxM ? null : createStageRange(minM, maxM);
			},
		},
	];
};

const createTemplate = (space, route, clearanceM) => {
	const exitRad = EXIT_ANGLES_RAD.find((angleRad) => {
		const arc = createArcLeg(space, null, FULL_LEFT, angleRad - route.pose.headingRad);
		const legs = [arc, { steerRad: 0, distanceM: EXIT_STRAIGHT_M }];
		return arc.distanceM > MIN_LEG_M && appendClearLegs(space, route, legs, clearanceM);
	});
	if (!exitRad) return null;

	return verifyTemplate(space, {
		clearanceM,
		starts: [{ ...route, cost: 0 }],
		stages: createStages(space, exitRad),
		finish: (entryRoute, finishClearanceM) => {
			const arc = createArcLeg(space, "joinLane", FULL_RIGHT, -entryRoute.pose.headingRad);
			return appendClearLegs(space, entryRoute, [{ ...arc, isAligned: true }], finishClearanceM);
		},
	});
};

export const planPullOut = (space) => {
	const { startPose } = space.layout;
	const freeLengthM = getFreeLengthM(space);
	const reverse = { textKey: "makeRoom", steerRad: 0, distanceM: -MAX_REVERSE_M };
	const options = CLEARANCES_M.filter((clearanceM) => freeLengthM - clearanceM >= MIN_LEG_M)
		.map((clearanceM) => {
			const route = appendLegToLimit(space, startRoute(startPose), reverse, clearanceM);
			return { clearanceM, route: appendSpotExit(space, route, clearanceM) };
		})
		.filter(({ route }) => route);

	while (options.length > 0) {
		const best = findMinimum(options, ({ route }) => route.legs.length);
		const template = createTemplate(space, best.route, best.clearanceM);
		if (template) return template;
		options.splice(options.indexOf(best), 1);
	}
	return null;
};
