import { sampleSegments } from "../kinematics";
import { createStaticColliders, getClearanceM } from "../physics/colliders";
import { foldMirrors } from "../physics/doorMirrors";
import { moveWitnessRoute } from "../routines/adoptWitness";
import { countRouteCorrections, getRouteSegments } from "../routines/followRoutine";
import { createLayoutSpace } from "../routines/layoutSpace";
import { searchTemplates } from "../routines/templates";
import { buildWitnessLayout, findWitness } from "../routines/witness";
import { countDrivenMoves } from "../rules/moves";
import { rateDifficulty } from "./difficulty";
import { measureDoorGapM } from "./doorGap";

/**
 * @typedef {object} SpotFit
 * @property {string} difficulty A key of DIFFICULTY_RANKS.
 * @property {number} moveCount
 * @property {number} correctionCount
 * @property {number} clearanceM The least on the path, mirrors included; Infinity with nothing near.
 * @property {number} doorGapM Beside the driver's door; Infinity where it opens fully.
 * @property {boolean} areMirrorsFolded The car fits only so.
 */

const SAMPLE_SPACING_M = 0.08;

function* findRoute(layout, space, witness) {
	const nominal = yield* searchTemplates(space);
	if (nominal) return nominal.route;
	const witnessSpace = createLayoutSpace(buildWitnessLayout(layout, witness));
	const { route } = yield* searchTemplates(witnessSpace);
	return moveWitnessRoute(space, witnessSpace, route);
}

function* measureClearanceM({ layout, startPose, segments }) {
	const { vehicle } = layout;
	const colliders = createStaticColliders(layout).filter(({ isCollision }) => isCollision);
	let minClearanceM = Infinity;
	for (const pose of sampleSegments(startPose, segments, vehicle.wheelbaseM, SAMPLE_SPACING_M)) {
		minClearanceM = Math.min(minClearanceM, getClearanceM(colliders, vehicle, pose));
		yield;
	}
	return minClearanceM;
}

/** A task that returns the SpotFit of the measured spot of `layout`, or null. It chooses no cues. */
export function* measureFit(layout) {
	const witness = yield* findWitness(layout);
	if (!witness) return null;
	const { areMirrorsFolded = false } = witness;
	const space = createLayoutSpace(areMirrorsFolded ? foldMirrors(layout) : layout);
	const route = yield* findRoute(layout, space, witness);
	const drive = {
		layout: space.layout,
		startPose: route.legs[0].startPose,
		segments: getRouteSegments(route),
	};
	const fit = {
		moveCount: countDrivenMoves(drive),
		correctionCount: countRouteCorrections(layout.maneuver, route),
		clearanceM: yield* measureClearanceM(drive),
		doorGapM: measureDoorGapM(layout),
		areMirrorsFolded,
	};
	return { ...fit, difficulty: rateDifficulty(layout, fit) };
}
