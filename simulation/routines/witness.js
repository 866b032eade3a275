// A witness is a spot that the car is known to get into. A measured spot fits exactly when it is at
// least as large as a witness in every dimension. No witness depends on the measurements, so a larger
// spot cannot fit less, and a witness's path is clear in every spot that contains it.
import { createCache } from "../cache";
import { createRange } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { buildVehicleLayout } from "../layout";
import { getCenteredPose } from "../layout/elements";
import { sweepSegment } from "../physics/sweep";
import { PLAN_CLEARANCES } from "./followRoutine";
import { createLayoutSpace } from "./layoutSpace";
import { listParameters, measureTrialCost } from "./templates";

/**
 * The widths of the witness bays, beyond the car's. The small ones are where the body, and then the
 * mirrors, first keep the plan's clearance from a car and from a wall.
 */
const WIDTH_MARGINS_MM = [0, 110, 160, 210, 300, 400, 490, 700, 1000, 1500];
const AISLES_MM = [...createRange(2300, 5500, 100), ...createRange(5750, 7000, 250), 8000, 9000];
/** A bay or a gap is this much longer than the car, at least. */
const DEPTH_MARGINS_MM = { outdoors: 50, garage: 200 };
const GAP_MARGIN_MM = 100;
const GAP_INCREMENT_MM = 10;
const MAX_GAP_MM = 20000;

const probeCache = createCache(600);

const toMillimeters = (lengthM) => Math.round(lengthM * 1000);

export const isMeasured = ({ scenario }) => Boolean(scenario.customSpot) && !scenario.roadTestId;

/** Returns the typical layout of the spot of `layout` at another `size`. */
export const buildWitnessLayout = ({ scenario, vehicle, seat }, { size, areMirrorsFolded }) =>
	buildVehicleLayout(
		{ ...scenario, seed: null, customSpot: { ...scenario.customSpot, ...size } },
		{ ...vehicle, areMirrorsFolded: areMirrorsFolded || undefined },
		seat,
	);

const probeCandidate = (layout, candidate) => {
	const { scenario, vehicle, seat } = layout;
	const { id, name, ...description } = { ...scenario.customSpot, ...candidate.size };
	const key = JSON.stringify([
		scenario.maneuverId,
		Object.entries(description).sort(),
		{ ...vehicle, areMirrorsFolded: candidate.areMirrorsFolded },
		seat,
	]);
	return probeCache.load(key, function* () {
		const space = createLayoutSpace(buildWitnessLayout(layout, candidate));
		for (const parameters of listParameters(space)) {
			if ((yield* measureTrialCost(space, parameters)) < Infinity) return true;
		}
		return false;
	});
};

/**
 * Bisects toward the smallest possible candidate, and returns one whose `field` is within `maxMm`, or null.
 * `maxMm` only ends the search early: it must not change which candidates are probed.
 */
function* bisectCandidates(layout, { field, count, getCandidate }, maxMm) {
	let low = -1;
	let high = count;
	while (low + 1 < count && getCandidate(low + 1).size[field] <= maxMm) {
		if (high === low + 1) return getCandidate(high);
		const middle = Math.floor((low + high) / 2);
		const candidate = getCandidate(middle);
		if (!(yield* probeCandidate(layout, candidate))) low = middle;
		else if (candidate.size[field] <= maxMm && maxMm < Infinity) return candidate;
		else high = middle;
	}
	return null;
}

const getGapCandidates = ({ vehicle }) => {
	const firstMm =
		Math.ceil((toMillimeters(vehicle.lengthM) + GAP_MARGIN_MM) / GAP_INCREMENT_MM) *
		GAP_INCREMENT_MM;
	return {
		field: "lengthMm",
		count: (MAX_GAP_MM - firstMm) / GAP_INCREMENT_MM,
		getCandidate: (index) => ({ size: { lengthMm: firstMm + index * GAP_INCREMENT_MM } }),
	};
};

export const getMinDepthMm = ({ vehicle, ceilingHeightM }) =>
	toMillimeters(vehicle.lengthM) + DEPTH_MARGINS_MM[ceilingHeightM ? "garage" : "outdoors"];

/** Tells whether the parked car can roll straight out of the bay, past whatever stands beside it. */
const isBayWideEnough = (layout, candidate) => {
	const { layout: site, targets } = createLayoutSpace(buildWitnessLayout(layout, candidate));
	const parkedPose = getCenteredPose(site.vehicle, site.spot);
	const distanceM = Math.sign(Math.sin(parkedPose.headingRad)) * 2 * site.spot.lengthM;
	// A car may move away from what it is too close to, so the sweep starts outside.
	const outsidePose = advancePose(parkedPose, 0, distanceM, site.vehicle.wheelbaseM);
	const segment = { steerRad: 0, distanceM: -distanceM };
	return !sweepSegment(targets.neighbors, outsidePose, segment, PLAN_CLEARANCES.obstacleM).limit;
};

/** Returns the witness bay of `widthMm`, unless its aisle is wider than `maxAisleMm`. */
function* findBayWitness(layout, widthMm, maxAisleMm) {
	const createCandidate = (aisleMm, areMirrorsFolded) => ({
		size: { widthMm, aisleMm, depthMm: getMinDepthMm(layout) },
		areMirrorsFolded,
	});
	yield;
	const areMirrorsFolded = [false, true].find((isFolded) =>
		isBayWideEnough(layout, createCandidate(AISLES_MM[0], isFolded)),
	);
	if (areMirrorsFolded === undefined) return null;
	const getCandidate = (index) => createCandidate(AISLES_MM[index], areMirrorsFolded);
	return yield* bisectCandidates(
		layout,
		{ field: "aisleMm", count: AISLES_MM.length, getCandidate },
		maxAisleMm,
	);
}

const listWidthsMm = ({ vehicle }) =>
	WIDTH_MARGINS_MM.map((marginMm) => toMillimeters(vehicle.widthM) + marginMm);

function* findFirstBayWitness(layout, widthsMm, maxAisleMm) {
	for (const widthMm of widthsMm) {
		const witness = yield* findBayWitness(layout, widthMm, maxAisleMm);
		if (witness) return witness;
	}
	return null;
}

/** A task that returns a witness `{ size, areMirrorsFolded }` within the measured spot, or null. */
export function* findWitness(layout) {
	const { lengthMm, widthMm, aisleMm, depthMm = Infinity } = layout.scenario.customSpot;
	if (layout.siteType === "street")
		return yield* bisectCandidates(layout, getGapCandidates(layout), lengthMm);
	if (depthMm < getMinDepthMm(layout)) return null;
	const widthsMm = listWidthsMm(layout).filter((candidateMm) => candidateMm <= widthMm);
	return yield* findFirstBayWitness(layout, widthsMm.reverse(), aisleMm);
}

/** A task that returns the smallest witness, or null. For a bay it starts from the measured width. */
export function* findSmallestWitness(layout) {
	if (layout.siteType === "street")
		return yield* bisectCandidates(layout, getGapCandidates(layout), Infinity);
	const widthsMm = listWidthsMm(layout);
	const measuredMm = layout.scenario.customSpot?.widthMm;
	const firstIndex = Math.max(
		0,
		widthsMm.findLastIndex((widthMm) => widthMm <= measuredMm),
	);
	return yield* findFirstBayWitness(layout, widthsMm.slice(firstIndex), Infinity);
}
