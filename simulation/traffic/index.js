import { createCache } from "../cache";
import { createRange } from "../geometry/scalars";
import { TIME_STEP_S } from "../physics/timeStep";
import { planManeuver } from "../planner";
import { runTask } from "../search";
import { getSituation } from "../situations";
import { createAisleWalker } from "./aisleWalker";
import { createCyclist } from "./cyclist";
import { driveNonStop } from "./nonStopDrive";
import { createPassingCar } from "./passingCar";
import { createPedestrian } from "./pedestrian";
import { createScheduledTraffic } from "./schedule";

const NO_TRAFFIC = { schedule: [], delayS: 0 };
const DELAYS_S = createRange(0, 8, 0.5);
/** A meeting of this length survives the difference between the dry run and a real drive. */
const MIN_MEETING_DURATION_S = 0.1;

const timingCache = createCache(8);

const isMetWithoutStop = (layout, plan, timing) => {
	const traffic = createScheduledTraffic(layout, plan.startPose, timing);
	let meetingDurationS = 0;
	driveNonStop(layout.vehicle, plan, (state, targetSteerRad) => {
		traffic.update(state, targetSteerRad);
		if (state.speedMps !== 0 && traffic.findBodyInPath(Math.sign(state.speedMps)) >= 0)
			meetingDurationS += TIME_STEP_S;
		return meetingDurationS >= MIN_MEETING_DURATION_S;
	});
	return meetingDurationS >= MIN_MEETING_DURATION_S;
};

/** Returns the possible orders of the road users, the usual one first. */
const listSchedules = ({ siteType, maneuver, ceilingHeightM }) => {
	const listOrders = (createWalker, ...others) => [
		[createCyclist, createWalker, ...others],
		[createWalker, ...others, createCyclist],
	];
	if (siteType === "street") return listOrders(createPedestrian, createPassingCar);
	// A garage has no sidewalks, and a car that leaves a bay meets the people who walk behind it.
	const isCrossed = maneuver.hasApproach && !ceilingHeightM;
	return [...(isCrossed ? listOrders(createPedestrian) : []), ...listOrders(createAisleWalker)];
};

function* searchTimings(layout) {
	const plan = planManeuver(layout);
	const timings = DELAYS_S.flatMap((delayS) =>
		listSchedules(layout).map((schedule) => ({ schedule, delayS })),
	);
	for (const timing of plan ? timings : []) {
		if (isMetWithoutStop(layout, plan, timing)) return timing;
		yield;
	}
	return timings[0];
}

/** A task that returns the first timing at which someone is in the way of a driver who never stops. */
export function* findTrafficTiming(layout) {
	if (!getSituation(layout.scenario).hasTraffic) return NO_TRAFFIC;
	return yield* timingCache.load(JSON.stringify(layout), () => searchTimings(layout));
}

/** Returns the road users of `layout`, timed for its plan. See createScheduledTraffic. */
export const createTraffic = (layout, startPose) =>
	createScheduledTraffic(layout, startPose, runTask(findTrafficTiming(layout)));
