import { DEFAULT_CAR } from "../../../catalog/cars";
import { buildScenarioLayout, DEFAULT_SEAT } from "../../../simulation";
import { checkFinalPose } from "../../../simulation/rules/passChecks";
import { createScenario } from "./cases";

const LAYOUT = { ...buildScenarioLayout(createScenario(), DEFAULT_CAR), markings: [] };

/** Returns a small, valid result of a passed Guided attempt, for tests of the store. */
export const createResult = ({ scenario, ...fields } = {}) => ({
	scenario: createScenario(scenario),
	level: "guided",
	isPractice: false,
	checks: checkFinalPose(LAYOUT, LAYOUT.targetPose),
	passed: true,
	collided: false,
	finalAngleDeg: 1,
	curbDistanceCm: 20,
	moves: 3,
	durationS: 42,
	path: [{ t: 0, x: 0, y: 3, headingDeg: 0 }],
	events: [],
	contacts: [],
	safetyChecks: [],
	roadUserTracks: [],
	turnTimings: [],
	diagnosis: { cause: "none", stepIndex: null, amount: null, outcome: null },
	resumePoint: null,
	carId: DEFAULT_CAR.id,
	car: DEFAULT_CAR,
	seat: DEFAULT_SEAT,
	layout: LAYOUT,
	plan: { startPose: LAYOUT.startPose, segments: [], steps: [] },
	...fields,
});

export const getFailedCheckIds = ({ checks }) =>
	checks.filter(({ passed }) => !passed).map(({ id }) => id);
