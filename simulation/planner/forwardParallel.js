// Forward parallel parking. At full lock the front tire would reach the curb, so the car enters on a
// diagonal, points its front wheels along the curb and unwinds while the tail follows them in.
import { toRadians } from "../geometry/angles";
import { getInnerCorners } from "../geometry/boxes";
import { getEndPose } from "../kinematics";
import { getNoseLeadM, isOverhangBlocked } from "../layout/street";
import { measurePose } from "../rules/passLimits";
import { findFirstResult } from "../search";
import { createApproach, createStageRange, getLaneEdgeY, getObstacle } from "./approach";
import { appendClearLegs, FULL_RIGHT } from "./routes";
import { CLEARANCES_M } from "./space";
import { verifyTemplate } from "./templates";

const SIDE_GAPS_M = [0.7, 0.8, 0.9, 1, 1.1, 1.2];
const PREFERRED_SIDE_GAP_M = 0.9;
const ENTRY_ANGLES_RAD = [25, 30, 34, 20].map(toRadians);
const ANGLE_SLACK_RAD = toRadians(4);
const UNWIND_SEGMENT_M = 0.4;
const MAX_TURN_SLACK_M = 2;

/**
 * Returns the leg that straightens the car from `headingRad` (negative) while the point `leadM`
 * ahead of the rear axle runs along the curb. That alone would never end, so a minimum steering
 * angle finishes it, which moves that point `driftM` away from the curb.
 */
export const createUnwindLeg = ({ wheelbaseM, turningRadiusM }, headingRad, { leadM, driftM }) => {
	const minAngleRad = (2 * driftM) / leadM;
	const segments = [];
	let angleRad = -headingRad;
	do {
		const curvature = Math.min(
			Math.tan(Math.max(angleRad, minAngleRad)) / leadM,
			1 / turningRadiusM,
		);
		const distanceM = angleRad > minAngleRad ? UNWIND_SEGMENT_M : angleRad / curvature;
		segments.push({ distanceM, steerRad: Math.atan(curvature * wheelbaseM) });
		angleRad -= curvature * distanceM;
	} while (angleRad > 1e-9);

	return {
		textKey: "unwind",
		steerRad: segments[0].steerRad,
		distanceM: segments.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
		segments,
		isAligned: true,
	};
};

/** Returns the unwinding styles, longest first. Past a high curb or a post, the nose leads. */
export const getUnwindStyles = ({ layout, vehicle }) => {
	const { obstacle } = layout.scenario;
	const leadM = isOverhangBlocked(obstacle) ? getNoseLeadM(vehicle) : vehicle.wheelbaseM;
	const farStyle = { leadM, curbDistanceM: 0.25, slackM: 0.03 };
	const style = obstacle === "highCurb" ? farStyle : { leadM, curbDistanceM: 0.21, slackM: 0.05 };
	return [
		{ ...style, driftM: 0.1 },
		{ ...farStyle, driftM: 0.17 },
	];
};

const createTemplate = (space, entryRad, style, clearanceM) => {
	const { vehicle, layout } = space;
	const radiusM = vehicle.turningRadiusM;
	const rearCar = getObstacle(space, "rearCar");
	const corner = getInnerCorners(rearCar)[0];
	const parkedY = style.curbDistanceM + vehicle.widthM / 2;
	const maxParkedX = layout.spot.lengthM - clearanceM - vehicle.lengthM + vehicle.rearOverhangM;
	const getUnwoundPose = (pose) =>
		getEndPose(pose, createUnwindLeg(vehicle, pose.headingRad, style).segments, vehicle.wheelbaseM);
	const unwindOffset = getUnwoundPose({ x: 0, y: 0, headingRad: -entryRad });

	const getTurnRange = (pose) => {
		const runM = radiusM * Math.sin(entryRad);
		const diagonalY = pose.y - radiusM * (1 - Math.cos(entryRad));
		const passingM = vehicle.widthM / 2 + rearCar.cornerRadiusM + clearanceM + 0.01;
		const minM =
			corner.x -
			runM +
			(passingM - (diagonalY - corner.y) * Math.cos(entryRad)) / Math.sin(entryRad);
		const maxM =
			maxParkedX -
			unwindOffset.x -
			runM -
			(diagonalY + unwindOffset.y - parkedY) / Math.tan(entryRad);
		return minM > maxM ? null : createStageRange(minM, Math.min(maxM, minM + MAX_TURN_SLACK_M));
	};
	const getDiagonalRange = (pose) => {
		const unwoundPose = getUnwoundPose(pose);
		const sin = Math.sin(-pose.headingRad);
		const nominalM = (unwoundPose.y - parkedY) / sin;
		if (unwoundPose.x + nominalM * Math.cos(pose.headingRad) > maxParkedX) return null;
		if (nominalM < 0.3) return null;
		return createStageRange(nominalM - style.slackM / sin, nominalM + style.slackM / sin);
	};
	const arcRange = createStageRange(
		radiusM * (entryRad - ANGLE_SLACK_RAD),
		radiusM * (entryRad + ANGLE_SLACK_RAD),
	);
	const edgeY = getLaneEdgeY(space, "rearCar");

	return verifyTemplate(space, {
		clearanceM,
		starts: SIDE_GAPS_M.map((gapM) => createApproach(space, edgeY, gapM, PREFERRED_SIDE_GAP_M)),
		stages: [
			{ textKey: "approachGap", steerRad: 0, getRange: getTurnRange },
			{ textKey: "steerIn", steerRad: FULL_RIGHT, getRange: () => arcRange },
			{ textKey: "approachCurb", steerRad: 0, getRange: getDiagonalRange },
		],
		finish: (route, finishClearanceM) => {
			const legs = [createUnwindLeg(vehicle, route.pose.headingRad, style)];
			const finished = appendClearLegs(space, route, legs, finishClearanceM);
			return finished && measurePose(layout, finished.pose).isInsideSpot ? finished : null;
		},
	});
};

export const planForwardParallel = (space) =>
	findFirstResult(CLEARANCES_M, (clearanceM) =>
		findFirstResult(getUnwindStyles(space), (style) =>
			findFirstResult(ENTRY_ANGLES_RAD, (entryRad) =>
				createTemplate(space, entryRad, style, clearanceM),
			),
		),
	);
