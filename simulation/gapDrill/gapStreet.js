import { createRange, roundToMultiple } from "../geometry/scalars";
import { buildScenarioLayout } from "../layout";
import { createNeighbor } from "../layout/elements";
import { createSeededVariation } from "../layout/variation";
import { createRandom } from "../random";
import { findSmallestSpot } from "../spotFit";
import { CORNER_INSET_M, findGapRule } from "./gapRule";

/**
 * @typedef {object} Gap
 * @property {number} startX
 * @property {number} lengthM
 * @property {boolean} fits
 * @property {object} startStep The look at its start, from where the car stops; the fields of a Step
 *   that a seat view and a caption read.
 * @property {object} endStep The look at the rule's end mark, so that the view gives no answer away.
 *
 * @typedef {object} GapStreet
 * @property {import("../layout").Layout} layout With the parked cars of every gap.
 * @property {number} minLengthM The shortest gap that the planner parks this car in.
 * @property {import("./gapRule").GapRule} rule
 * @property {Gap} exampleGap The first on the street, which has the rule's length.
 * @property {Gap[]} gaps
 */

const GAP_COUNT = 6;
/** Below the shortest gap, and above the rule's. Nobody can judge the lengths between from the seat. */
const SHORT_MARGINS_M = { min: -1, max: -0.4 };
const LONG_MARGINS_M = { min: 0.5, max: 1.6 };
const LENGTH_INCREMENT_M = 0.05;
/** The road side of every parked car is this far from the curb, so the side gap is constant. */
const ROW_EDGE_M = 2.15;

/** Returns `GAP_COUNT` answers in a seeded order. Their split varies, so counting does not help. */
const drawAnswers = (random) => {
	const fitCount = GAP_COUNT / 2 + random.getItem([-1, 0, 1]);
	return createRange(1, GAP_COUNT, 1)
		.map((number) => ({ fits: number <= fitCount, rank: random.getFraction() }))
		.sort((first, second) => first.rank - second.rank)
		.map(({ fits }) => fits);
};

const createSteps = ({ vehicle, roadSign }, rule, startX) => {
	const triggerPose = {
		x: startX - CORNER_INSET_M - rule.start.corner.x,
		y: roadSign * (ROW_EDGE_M + rule.sideGapM + vehicle.widthM / 2),
		headingRad: 0,
	};
	const createStep = ({ featureId, sightLine: { gaze, partId, offsetM, point }, corner }, x) => ({
		gear: "drive",
		steerRad: 0,
		gaze,
		triggerPose,
		cue: {
			cueType: "landmark",
			featureId,
			obstacleType: "car",
			partId,
			offsetM,
			partPoint: point,
			featurePoint: { x, y: triggerPose.y + corner.y, z: corner.z },
		},
	});
	return {
		startStep: createStep(rule.start, startX - CORNER_INSET_M),
		endStep: createStep(rule.end, startX + rule.lengthM + CORNER_INSET_M),
	};
};

/** @returns {GapStreet} One street with all gaps of `seed`, for the parallel maneuver of `scenario`. */
export const createGapStreet = ({ scenario, car, seat, seed }) => {
	const buildStreet = (lengthMm) =>
		buildScenarioLayout({ ...scenario, customSpot: { lengthMm } }, car, seat);
	const { lengthMm: minLengthMm } = findSmallestSpot(scenario, car, seat);
	const minLengthM = minLengthMm / 1000;
	const site = buildStreet(minLengthMm);
	const rule = findGapRule(site, minLengthM);
	// The complement of the cars' seed gives an unrelated sequence.
	const random = createRandom(~seed);
	const variation = createSeededVariation(seed);
	const lengthsM = drawAnswers(random).map((fits) => {
		const { min, max } = fits ? LONG_MARGINS_M : SHORT_MARGINS_M;
		return roundToMultiple(
			(fits ? rule.lengthM : minLengthM) + random.getNumber(min, max),
			LENGTH_INCREMENT_M,
		);
	});

	const obstacles = [];
	let endX = 0;
	const parkCar = () => {
		const parkedCar = createNeighbor("otherCar", "hatchback", {}, variation);
		const y = site.roadSign * (ROW_EDGE_M - parkedCar.widthM / 2);
		obstacles.push({ ...parkedCar, x: endX + parkedCar.lengthM / 2, y });
		endX += parkedCar.lengthM;
	};
	parkCar();
	const [exampleGap, ...gaps] = [rule.lengthM, ...lengthsM].map((lengthM) => {
		const startX = endX;
		endX += lengthM;
		parkCar();
		const steps = createSteps(site, rule, startX);
		return { startX, lengthM, fits: lengthM >= minLengthM, ...steps };
	});

	const layout = { ...buildStreet(Math.round(1000 * endX)), obstacles };
	return { layout, minLengthM, rule, exampleGap, gaps };
};
