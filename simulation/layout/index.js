import { getManeuver } from "../maneuvers";
import { getRoadTestTask, ROAD_TEST_SPOT_SIZE } from "../roadTests";
import { DEFAULT_SEAT, isGarageScenario, resolveScenario } from "../scenario";
import { getSituation } from "../situations";
import { SPOT_SIZE_RECORDS } from "../spotSizes";
import { createVehicle } from "../vehicle";
import { mirrorLayout } from "./mirrorLayout";
import { hasFixture } from "./parkingLot";
import { listReferences } from "./references";
import { buildSite } from "./sites";
import { createSeededVariation } from "./variation";

/**
 * @typedef {{ x: number, y: number, headingRad: number }} Pose The center of the rear axle.
 * @typedef {Pose & { lengthM: number, widthM: number, cornerRadiusM: number }} Box By its center.
 *
 * @typedef {object} Site The street or the lot.
 * @property {Box} spot
 * @property {(Box & { obstacleType: string })[]} obstacles See OBSTACLE_TYPES.
 * @property {{ y: number, roadSign: number, heightM: number, isHigh: boolean }[]} curbs The spot's, then the opposite one.
 * @property {{ x1: number, y1: number, x2: number, y2: number, lineNumber?: number }[]} markings
 * @property {{ minY: number, maxY: number }} lane
 * @property {{ minX: number, maxX: number }} bounds The practice area.
 * @property {number} roadWidthM
 * @property {number} [ceilingHeightM] In a garage, whose curbs are walls.
 * @property {Pose} startPose Where a maneuver without an approach starts.
 * @property {Pose} startOffset What a maneuver with an approach adds to the taught start.
 * @property {Pose} targetPose
 * @property {{ min: number, max: number } | null} correctionCounts Those that the spot's size prescribes.
 * @property {boolean} blocksOverhang
 * @property {{ front: string, rear: string }} [ends] On a street, the EndType of each end.
 * @property {boolean} [isCentered] With `maxCurbDistanceM`, as in a Situation.
 * @property {?number} [maxCurbDistanceM]
 *
 * @typedef {Site & object} Layout All that the planner reads, and the scenario, which it does not.
 * @property {object} scenario
 * @property {object} maneuver
 * @property {object} vehicle
 * @property {object} seat
 * @property {string} aid
 * @property {import("../rules/ruleSets").RuleSet} [ruleSet] Grades an attempt in place of the lesson's.
 * @property {"street" | "lot"} siteType
 * @property {1 | -1} roadSign 1 for a spot on the right.
 * @property {object} fitting What its routine is chosen on, always with the spot on the right.
 * @property {Site} fitting.typicalSite This site without its variation.
 * @property {import("./references").Reference[]} fitting.references
 * @property {boolean} fitting.isStandard It is neither a measured spot nor that of a road test.
 */

/** @returns {Layout} The geometry of a scenario for `vehicle`, as JSON-serializable data. */
export const buildVehicleLayout = (chosenScenario, vehicle, seat) => {
	const scenario = resolveScenario(chosenScenario);
	const task = scenario.roadTestId ? getRoadTestTask(scenario) : null;
	const maneuver = task?.maneuver ?? getManeuver(scenario.maneuverId);
	const { siteType } = maneuver;
	const { aid, customSpot, seed } = scenario;
	const size = SPOT_SIZE_RECORDS[task ? ROAD_TEST_SPOT_SIZE : scenario.spotSize];
	const options = {
		maneuver,
		vehicle,
		size,
		isGarage: isGarageScenario(scenario),
		...(task ? { situation: task.site } : { customSpot, situation: getSituation(scenario) }),
	};
	const typicalSite = buildSite(options);
	// A measured bay with its own wall or pillar gets a routine that can use them.
	const references =
		customSpot && hasFixture(customSpot)
			? []
			: listReferences(maneuver, { ...options, size: customSpot ? null : size });

	const rightSideLayout = {
		scenario,
		maneuver,
		seat,
		aid,
		vehicle,
		siteType,
		roadSign: 1,
		...(task && { ruleSet: task.rules, minSignalLeadS: task.rules.signals.minDurationS ?? 0 }),
		...(Number.isInteger(seed)
			? buildSite({ ...options, variation: createSeededVariation(seed) })
			: typicalSite),
		fitting: { typicalSite, references, isStandard: !task && !customSpot },
	};
	return maneuver.side === "left" ? mirrorLayout(rightSideLayout) : rightSideLayout;
};

/** @returns {Layout} The same for the CarModel `car`. */
export const buildScenarioLayout = (scenario, car, seat = DEFAULT_SEAT) =>
	buildVehicleLayout(scenario, createVehicle(car), seat);
