import { toRadians } from "../geometry/angles";
import { clamp, createRange } from "../geometry/scalars";
import { getTurnCenter } from "../kinematics";
import { createStageRange } from "./approach";
import { FULL_RIGHT } from "./routes";

const ENTRY_ANGLES_RAD = createRange(45, 25, -1).map(toRadians);

const NOMINAL_STRAIGHT_M = 0.8;

const MIN_STRAIGHT_M = 0.45;

const createTwoMoveStages = (radiusM, center, bounds) => {
	const getAngleRad = (pose, centerY) => Math.acos((centerY - pose.y + radiusM) / (2 * radiusM));
	const getRunM = (pose, centerY) => 2 * radiusM * Math.sin(getAngleRad(pose, centerY));
	const getAngleAtXRad = (pose, x) => Math.asin(Math.min(1, (pose.x - x) / (2 * radiusM)));

	return [
		{
			textKey: "reverseToTurn",
			steerRad: 0,
			getRange: (pose) =>
				createStageRange(
					bounds.minX + getRunM(pose, bounds.maxY),
					bounds.maxX + getRunM(pose, bounds.minY),
					center.x + getRunM(pose, center.y),
				),
		},
		{
			textKey: "swingIn",
			steerRad: FULL_RIGHT,
			getRange: (pose) => {
				const minRad = Math.max(getAngleRad(pose, bounds.maxY), getAngleAtXRad(pose, bounds.maxX));
				const maxRad = Math.min(getAngleRad(pose, bounds.minY), getAngleAtXRad(pose, bounds.minX));
				if (minRad > maxRad) return null;
				const nominalRad = clamp(getAngleRad(pose, center.y), minRad, maxRad);
				return createStageRange(-radiusM * minRad, -radiusM * maxRad, -radiusM * nominalRad);
			},
		},
	];
};

const createThreeMoveStages = (radiusM, center, bounds) => {
	const getStraightM = (pose, angleRad) =>
		(pose.y - center.y + radiusM * (2 * Math.cos(angleRad) - 1)) / Math.sin(angleRad);
	const getRunM = (pose, angleRad) =>
		2 * radiusM * Math.sin(angleRad) + getStraightM(pose, angleRad) * Math.cos(angleRad);
	// A long car has no straight at 45°, so it turns to the largest angle that leaves one.
	const getNominalRad = (pose) =>
		ENTRY_ANGLES_RAD.find((angleRad) => getStraightM(pose, angleRad) >= NOMINAL_STRAIGHT_M) ??
		ENTRY_ANGLES_RAD.at(-1);
	const getAngleLimitsRad = (pose) => {
		const nominalRad = getNominalRad(pose);
		return [nominalRad - toRadians(7), nominalRad + toRadians(4)];
	};
	const getTangentRad = (pose, x, y) => {
		const deltaX = pose.x - x;
		const deltaY = y - pose.y + radiusM;
		const straightM = Math.sqrt(Math.max(0, deltaX ** 2 + deltaY ** 2 - 4 * radiusM ** 2));
		return Math.atan2(deltaX, deltaY) - Math.atan2(straightM, 2 * radiusM);
	};

	return [
		{
			textKey: "reverseToTurn",
			steerRad: 0,
			getRange: (pose) => {
				const [minRad, maxRad] = getAngleLimitsRad(pose);
				return createStageRange(
					bounds.minX + getRunM(pose, maxRad),
					bounds.maxX + getRunM(pose, minRad),
					center.x + getRunM(pose, getNominalRad(pose)),
				);
			},
		},
		{
			textKey: "swingIn",
			steerRad: FULL_RIGHT,
			getRange: (pose) => {
				const [minRad, maxRad] = getAngleLimitsRad(pose);
				const getDistanceM = (x, y) => -radiusM * clamp(getTangentRad(pose, x, y), minRad, maxRad);
				return createStageRange(
					getDistanceM(bounds.minX, bounds.maxY),
					getDistanceM(bounds.maxX, bounds.minY),
					getDistanceM(center.x, center.y),
				);
			},
		},
		{
			textKey: "reverseDiagonally",
			steerRad: 0,
			getRange: (pose) => {
				const { x, y } = getTurnCenter(pose, radiusM);
				const cos = Math.cos(pose.headingRad);
				const sin = Math.sin(pose.headingRad);
				const minM = Math.max((bounds.minX - x) / cos, (bounds.minY - y) / sin);
				const maxM = Math.min((bounds.maxX - x) / cos, (bounds.maxY - y) / sin, -MIN_STRAIGHT_M);
				if (minM > maxM) return null;
				return { minM, maxM, nominalM: clamp((center.y - y) / sin, minM, maxM) };
			},
		},
	];
};

/** Each returns the stages that reach a left-lock circle whose `center` may move within `bounds`. */
export const STAGE_FACTORIES = { two: createTwoMoveStages, three: createThreeMoveStages };
