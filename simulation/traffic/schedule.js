import { blendPoses, copyPose } from "../geometry/poses";
import { TIME_STEP_S } from "../physics/timeStep";
import { getBoxBounds, getBoxClearanceM } from "../geometry/boxes";
import { GEAR_DIRECTIONS, getVehicleBox } from "../vehicle";
import { isInPathZone } from "./pathZone";

/** A warning outlasts its cause by this long, so that it does not flicker. */
const HAZARD_HOLD_S = 0.4;
const TOUCHING_M = 0.1;

/**
 * Returns the road users of `schedule`. They take turns, so they never meet: the first starts `delayS`
 * after the learner first selects a gear, and each other one when the last has passed. `bodies` are
 * their boxes at the latest time step, and `actors` their interpolated poses for drawing.
 */
export const createScheduledTraffic = (layout, startPose, { schedule, delayS }) => {
	const roadUsers = schedule.map((createRoadUser) => createRoadUser(layout));
	const bodies = roadUsers.map(({ body }) => body);
	const previousPoses = bodies.map((body) => copyPose(body));
	const actors = bodies.map(({ actorType }) => ({ actorType }));
	const learner = {
		vehicle: layout.vehicle,
		pose: {},
		steerRad: 0,
		targetSteerRad: 0,
		box: {},
		minX: 0,
		maxX: 0,
		outerOffsetM: 0,
		direction: 0,
		speedMps: 0,
	};
	let isScheduleRunning = false;
	let remainingDelayS = delayS;
	let turnIndex = 0;
	let isTurnStarted = false;
	let hazard = null;
	let hazardAgeS = 0;

	const locateLearner = (pose) => {
		const { minX, maxX, minY, maxY } = getBoxBounds(
			getVehicleBox(layout.vehicle, pose, learner.box),
		);
		copyPose(pose, learner.pose);
		learner.minX = minX;
		learner.maxX = maxX;
		learner.outerOffsetM = layout.roadSign > 0 ? maxY : -minY;
	};

	const beginWaitFor = (index) => {
		turnIndex = index;
		isTurnStarted = false;
	};

	const reset = (pose) => {
		locateLearner(pose);
		beginWaitFor(0);
		hazard = null;
		roadUsers.forEach((roadUser, index) => {
			roadUser.reset();
			copyPose(roadUser.body, previousPoses[index]);
		});
	};

	const updateSchedule = () => {
		const roadUser = roadUsers[turnIndex];
		if (isTurnStarted) {
			if (roadUser.hasPassed(learner)) beginWaitFor((turnIndex + 1) % roadUsers.length);
		} else if (roadUser.canStart(bodies)) {
			roadUser.start(learner);
			isTurnStarted = true;
		}
	};

	const update = ({ pose, gear, speedMps, steerRad }, targetSteerRad) => {
		if (roadUsers.length === 0) return;
		locateLearner(pose);
		learner.direction = Math.sign(speedMps) || GEAR_DIRECTIONS[gear];
		learner.speedMps = speedMps;
		learner.steerRad = steerRad;
		learner.targetSteerRad = targetSteerRad;
		isScheduleRunning ||= learner.direction !== 0;
		if (isScheduleRunning) remainingDelayS -= TIME_STEP_S;
		if (remainingDelayS < 0) updateSchedule();

		for (let index = 0; index < roadUsers.length; index++) {
			const roadUser = roadUsers[index];
			if (!roadUser.body.isActive) continue;
			copyPose(roadUser.body, previousPoses[index]);
			roadUser.update(learner);
		}
	};

	const updateHazard = () => {
		hazardAgeS += TIME_STEP_S;
		if (hazardAgeS > HAZARD_HOLD_S) hazard = null;
		for (let index = 0; index < roadUsers.length; index++) {
			const roadUser = roadUsers[index];
			if (roadUser.body.isActive && roadUser.isHazard(learner, learner.direction)) {
				hazard = roadUser.body.actorType;
				hazardAgeS = 0;
			}
		}
	};

	/** Returns the index of a pedestrian or a cyclist in the path zone for `direction`, or -1. */
	const findBodyInPath = (direction) => {
		for (let index = 0; index < bodies.length; index++) {
			const body = bodies[index];
			if (body.actorType !== "car" && isInPathZone(body, learner, direction, layout.curbs)) {
				return index;
			}
		}
		return -1;
	};

	/** True while a road user still touches the car or is in its path zone for `direction`. */
	const isBodyNear = (index, direction) =>
		findBodyInPath(direction) === index ||
		(bodies[index].isActive && getBoxClearanceM(learner.box, bodies[index]) < TOUCHING_M);

	const blendActors = (fraction) => {
		for (let index = 0; index < bodies.length; index++) {
			blendPoses(previousPoses[index], bodies[index], fraction, actors[index]);
			actors[index].travelledM = bodies[index].travelledM;
			actors[index].isActive = bodies[index].isActive;
		}
	};

	reset(startPose);
	return {
		bodies,
		actors,
		reset,
		update,
		updateHazard,
		findBodyInPath,
		isBodyNear,
		blendActors,
		getHazard: () => hazard,
	};
};
