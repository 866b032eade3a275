// Perpendicular and angled bays. The further out the approach, the better the clearance, so each
// clearance is tried on the furthest line that the aisle allows. Where one arc does not fit, the
// position of the turn is enumerated and corrections follow.
import { toRadians } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";
import { createRange } from "../geometry/scalars";
import { getEntryDirection } from "../rules/moves";
import { measurePose } from "../rules/passLimits";
import { findFirstResult } from "../search";
import { createApproach, createStageRange } from "./approach";
import { connectArcsToLine } from "./connections";
import {
	appendClearLegs,
	appendLegToLimit,
	createArcLeg,
	FULL_LEFT,
	FULL_RIGHT,
	getLastLegLengthM,
	MIN_LEG_M,
	roundStatedDistanceM,
	startRoute,
} from "./routes";
import { CLEARANCES_M, MIN_CLEARANCE_M } from "./space";
import { getFitClearanceM, getSweepRadiusM, verifyTemplate } from "./templates";

const MAX_CORRECTION_COUNT = 4;
const CENTER_SLACK_M = 0.08;
const SIDE_GAP_INCREMENT_M = 0.1;
const SIDE_GAP_SLACKS_M = [1.4, 0.9, 0.5, 0.3];
const TURN_DELAY_INCREMENT_M = 0.15;
const TURN_DELAYS_M = createRange(TURN_DELAY_INCREMENT_M, 2.4, TURN_DELAY_INCREMENT_M);
/** An arc that misses the axis stops this far before alignment, which leaves an arc to correct with. */
const CORRECTION_RESERVE_RAD = toRadians(15);
const MAX_CORRECTION_M = 3.5;

/** Appends the straight along the bay to the parked position. */
export const appendBayEntry = (space, route, clearanceM) => {
	const distanceM = -toLocalPoint(space.layout.targetPose, route.pose).x;
	const legs =
		Math.abs(distanceM) < MIN_LEG_M ? [] : [{ textKey: "enterBay", steerRad: 0, distanceM }];
	return appendClearLegs(space, route, legs, clearanceM);
};

const appendTurn = (space, route, maxCorrectionCount, clearanceM) => {
	const { layout } = space;
	const { targetPose } = layout;
	const direction = getEntryDirection(layout.maneuver);
	let current = route;

	for (let count = 0; ; count++) {
		const turnRad = targetPose.headingRad - current.pose.headingRad;
		const arc = createArcLeg(
			space,
			count === 0 ? "turnIntoBay" : "straighten",
			FULL_RIGHT,
			turnRad,
		);
		const axisOffsetM =
			toLocalPoint(targetPose, current.pose).y +
			space.vehicle.turningRadiusM * (1 - Math.cos(turnRad));
		if (Math.abs(axisOffsetM) <= CENTER_SLACK_M) {
			const legs = [{ ...arc, isAligned: true, isTurn: count === 0 }];
			const aligned = appendClearLegs(space, current, legs, clearanceM);
			const parked = aligned && appendBayEntry(space, aligned, clearanceM);
			if (!parked || direction * parked.legs.at(-1).distanceM < 0) return null;
			return measurePose(layout, parked.pose).isInsideSpot ? parked : null;
		}
		if (count === maxCorrectionCount) return null;

		const reserveRad = Math.sign(turnRad) * CORRECTION_RESERVE_RAD;
		const textKey = count === 0 ? "turnIntoBay" : "correct";
		const partialArc = createArcLeg(space, textKey, FULL_RIGHT, turnRad - reserveRad);
		current = appendLegToLimit(space, current, partialArc, clearanceM);
		if (direction * current.legs.at(-1).distanceM < MIN_LEG_M) return null;

		const connection = connectArcsToLine(space, current.pose, targetPose).find(
			([first, second]) =>
				first.steerRad === FULL_LEFT &&
				direction * first.distanceM < 0 &&
				direction * second.distanceM > MIN_LEG_M,
		);
		if (!connection || Math.abs(connection[0].distanceM) > MAX_CORRECTION_M) return null;
		const distanceM = roundStatedDistanceM(connection[0].distanceM);
		const correction = { textKey: "correct", steerRad: FULL_LEFT, distanceM };
		current = appendLegToLimit(space, current, correction, clearanceM);
		if (getLastLegLengthM(current) < MIN_LEG_M) return null;
	}
};

const getMaxSideGapM = ({ layout, vehicle }, clearanceM) => {
	const swingingEnd = layout.maneuver.entry === "reverse" ? "front" : "rear";
	const sweptWidthM = getSweepRadiusM(vehicle, swingingEnd) - vehicle.turningRadiusM;
	const gapM = layout.roadWidthM - clearanceM - 0.002 - sweptWidthM - vehicle.widthM / 2;
	return Math.floor(gapM / SIDE_GAP_INCREMENT_M) * SIDE_GAP_INCREMENT_M;
};

/** Returns the x from which one arc that starts at `y` ends on the axis of the bay. */
const getSingleArcX = ({ layout, vehicle }, y) => {
	const { headingRad } = layout.targetPose;
	const cos = Math.cos(headingRad);
	return (y * cos + vehicle.turningRadiusM * (1 - cos)) / Math.sin(headingRad);
};

const planTurn = (space, sideGapM, delayM, maxCorrectionCount, clearanceM) => {
	if (sideGapM < clearanceM) return null;
	const { pose } = createApproach(space, 0, sideGapM, sideGapM);
	const x = getSingleArcX(space, pose.y) + getEntryDirection(space.layout.maneuver) * delayM;
	return appendTurn(space, startRoute({ ...pose, x }), maxCorrectionCount, clearanceM);
};

/** Returns the turn delays with the fewest corrections, at the largest clearance that has any. */
const findTurnOptions = (space) => {
	const singleArcClearanceM = CLEARANCES_M.find((clearanceM) =>
		planTurn(space, getMaxSideGapM(space, clearanceM), 0, 0, clearanceM),
	);
	if (singleArcClearanceM) {
		return { clearanceM: singleArcClearanceM, correctionCount: 0, delaysM: [0] };
	}

	return findFirstResult(createRange(1, MAX_CORRECTION_COUNT, 1), (correctionCount) => {
		let best = null;
		for (const clearanceM of [...CLEARANCES_M].reverse()) {
			const sideGapM = getMaxSideGapM(space, clearanceM);
			const delaysM = (best?.delaysM ?? TURN_DELAYS_M).filter((delayM) =>
				planTurn(space, sideGapM, delayM, correctionCount, clearanceM),
			);
			if (delaysM.length === 0) break;
			best = { clearanceM, correctionCount, delaysM };
		}
		return best;
	});
};

export const planBay = (space) => {
	if (space.layout.spot.widthM < space.vehicle.widthM + 2 * MIN_CLEARANCE_M) return null;
	const options = findTurnOptions(space);
	if (!options) return null;
	const { clearanceM, correctionCount, delaysM } = options;
	const direction = getEntryDirection(space.layout.maneuver);
	const nominalDelayM = delaysM[Math.floor(delaysM.length / 2)];
	const nominalGapM = getMaxSideGapM(space, clearanceM);
	const slackM =
		SIDE_GAP_SLACKS_M.find((valueM) =>
			planTurn(space, nominalGapM - valueM, nominalDelayM, correctionCount, clearanceM),
		) ?? 0;
	const sideGapsM = createRange(
		Math.max(SIDE_GAP_INCREMENT_M, nominalGapM - slackM - 3 * SIDE_GAP_INCREMENT_M),
		getMaxSideGapM(space, getFitClearanceM(clearanceM)),
		SIDE_GAP_INCREMENT_M,
	);

	return verifyTemplate(space, {
		clearanceM,
		starts: sideGapsM.map((gapM) => createApproach(space, 0, gapM, nominalGapM - slackM / 2)),
		stages: [
			{
				textKey: direction < 0 ? "reverseToBayTurn" : "approachBay",
				steerRad: 0,
				getRange: ({ y }) => {
					const getX = (delayM) => getSingleArcX(space, y) + direction * delayM;
					return createStageRange(
						getX(delaysM[0] - CENTER_SLACK_M),
						getX(delaysM.at(-1) + CENTER_SLACK_M),
						getX(nominalDelayM),
					);
				},
			},
		],
		finish: (route, finishClearanceM) =>
			appendTurn(space, route, correctionCount, finishClearanceM),
	});
};
