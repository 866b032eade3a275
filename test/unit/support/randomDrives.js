import { DEFAULT_CAR } from "../../../catalog/cars";
import { simulateLearner } from "../../../scripts/transfer/simulateLearner";
import { clamp } from "../../../simulation/geometry/scalars";
import { createRandom } from "../../../simulation/random";
import { MAX_STEER_RAD } from "../../../simulation/vehicle";
import { startAttemptAt } from "./attempts";
import { creepSegments } from "./mistakes";

/** Returns seeded mistakes for driveWithMistakes, from none to several gross ones. */
export const drawMistakes = ({ layout, plan }, seed) => {
	const { getError } = createRandom(seed);
	const isDrawn = (probability) => Math.abs(getError(1)) < probability;
	const drawByStep = (probability, getValue) =>
		Object.fromEntries(
			plan.steps.filter(() => isDrawn(probability)).map((step) => [step.index, getValue(step)]),
		);
	const drawSegment = () => ({
		distanceM: getError(2),
		steerRad: Math.round(getError(1.49)) * MAX_STEER_RAD,
	});

	return {
		errorsM: drawByStep(0.4, () => getError(isDrawn(0.2) ? 3.5 : 0.7)),
		lockFractions: drawByStep(0.12, () =>
			isDrawn(0.6) ? 0.75 + getError(0.2) : -Number(isDrawn(0.5)),
		),
		directions: drawByStep(0.04, ({ distanceM }) => -Math.sign(distanceM)),
		startOffsetM: layout.maneuver.hasApproach && isDrawn(0.2) ? getError(0.5) : 0,
		stepCount: isDrawn(0.1) ? Math.ceil(Math.abs(getError(plan.steps.length))) : undefined,
		isAiming: isDrawn(0.7),
		obeysStops: isDrawn(0.5),
		extraSegments: isDrawn(0.2) ? [drawSegment(), drawSegment()] : [],
	};
};

/** The model's full lock can exceed the simulator's. The result turns the car by the same angle. */
const limitLock = ({ distanceM, steerRad }) => ({
	distanceM: distanceM * Math.max(1, Math.tan(Math.abs(steerRad)) / Math.tan(MAX_STEER_RAD)),
	steerRad: clamp(steerRad, -MAX_STEER_RAD, MAX_STEER_RAD),
});

/** Returns the result of the simulated learner's drive on the seeded street of `lesson`. */
export const driveAsLearner = (lesson) => {
	const { seed, ...scenario } = lesson.scenario;
	const { startPose, segments } = simulateLearner({
		scenario,
		car: DEFAULT_CAR,
		seat: lesson.seat,
		seed,
	});
	const simulation = startAttemptAt(lesson, startPose);
	creepSegments(simulation, segments.map(limitLock));
	return simulation.finish();
};
