// A maneuver has at most three routines for a car, each fitted on one reference site.
import { getSituation } from "../situations";
import { REFERENCE_SIZE_RECORDS, SPOT_SIZE_RECORDS } from "../spotSizes";

/**
 * @typedef {object} Reference The options of buildSite for a reference site.
 * @property {import("../spotSizes").SpotSize} size
 * @property {import("../situations").Situation} situation
 * @property {boolean} isGarage
 * @property {Reference} [base] Its routine is that of `base`, with one cue shifted if that will do.
 */

const isTight = ({ lengthMarginM }) => lengthMarginM < SPOT_SIZE_RECORDS.medium.lengthMarginM;

/** By the `firstFor` of a reference scenario, the sites that try its routine before the others. */
const PRIORITY_TESTS = {
	tight: ({ size }) => Boolean(size) && isTight(size),
	veryTight: ({ size }) => size === SPOT_SIZE_RECORDS.veryTight,
	blockedOverhang: ({ situation }) => Boolean(situation.blocksOverhang),
};

/** @returns {Reference[]} In the order in which `site` ({ size, situation, isGarage }) tries them. */
export const listReferences = ({ referenceScenarios }, site) => {
	const createReference = (scenario) => ({
		size: REFERENCE_SIZE_RECORDS[scenario.spotSize],
		situation: getSituation(scenario),
		isGarage: site.isGarage,
		...("baseIndex" in scenario && {
			base: createReference(referenceScenarios[scenario.baseIndex]),
		}),
	});
	const isFirst = ({ firstFor }) => Boolean(firstFor) && PRIORITY_TESTS[firstFor](site);
	const scenarios = referenceScenarios.filter(
		(scenario) => !scenario.isForObstacle || getSituation(scenario) === site.situation,
	);
	return [...scenarios.filter(isFirst), ...scenarios.filter((scenario) => !isFirst(scenario))].map(
		createReference,
	);
};
