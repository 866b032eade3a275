// Checks a review against the recorded path. It imports nothing from scoring/ or the cue meter: cues
// are solved numerically from the points that the stored steps show the learner.
import { getLayoutDriverView } from "../../../simulation/body";
import { normalizeAngle, toDegrees, toRadians } from "../../../simulation/geometry/angles";
import { toLocalPoint, toWorldPoint } from "../../../simulation/geometry/frames";
import { advancePose } from "../../../simulation/kinematics";
import { createStaticColliders, getClearanceM } from "../../../simulation/physics/colliders";
import { findCheck, isParked } from "../../../simulation/rules/passChecks";
import { isCenterInSpot } from "../../../simulation/rules/passLimits";
import { MAX_STEER_RAD } from "../../../simulation/vehicle";

const TOLERANCE_M = 0.04;
/** The ideal path, which is never blamed, turns up to this far from a cue, or further on an odd site. */
const MAX_TRIM_M = 0.25;
const SEARCH_INCREMENT_M = 0.01;
const SEARCH_RANGE_M = 40;
const MAX_STOP_GAP_M = 0.5;
const TURNED_LOCK = 0.4;
const LOCK_TOLERANCE = 0.03;
/** The stored path is rounded, so a shorter movement does not give its steering. */
const MIN_MOVEMENT_M = 0.04;

const getPoses = ({ path }) =>
	path.map(({ x, y, headingDeg }) => ({ x, y, headingRad: toRadians(headingDeg) }));

/** Returns `{ index, distanceM, lock }` for the movement to each pose; `lock` is 1 at full left. */
const getMovements = (poses, { wheelbaseM }) =>
	poses.slice(1).map((pose, index) => {
		const distanceM = toLocalPoint(poses[index], pose).x;
		const curvature = (pose.headingRad - poses[index].headingRad) / distanceM;
		return { index: index + 1, distanceM, lock: Math.atan(curvature * wheelbaseM) / MAX_STEER_RAD };
	});

/** Returns the function of a pose that changes sign where the cue of `step` comes true. */
const createCueResidual = (layout, { cue, gaze, triggerPose }) => {
	const { cueType, featureId, featurePoint, partPoint } = cue;
	if (cueType === "edge") {
		const { spot, curbs } = layout;
		const isBayLine = featureId.startsWith("line");
		const getOffsetM = (pose) => {
			const point = toWorldPoint(pose, partPoint);
			return isBayLine ? toLocalPoint(spot, point).y : point.y;
		};
		const lineOffsetM = isBayLine
			? (Math.floor(getOffsetM(triggerPose) / spot.widthM) + 0.5) * spot.widthM
			: curbs[0].y;
		return (pose) => getOffsetM(pose) - lineOffsetM;
	}
	if (!partPoint) return (pose) => normalizeAngle(pose.headingRad - triggerPose.headingRad);
	const eye = getLayoutDriverView(layout).getEye(gaze);
	const getBearingRad = ({ x, y }) => Math.atan2(y - eye.y, x - eye.x);
	const getFeatureRad = (pose) =>
		cueType === "bearing" ? -pose.headingRad : getBearingRad(toLocalPoint(pose, featurePoint));
	return (pose) => normalizeAngle(getFeatureRad(pose) - getBearingRad(partPoint));
};

/** Returns how far the car at `pathIndex` is past the cue of `step`, on the arc that it is driving. */
const measurePastCueM = ({ layout, poses, movements }, step, pathIndex) => {
	const getResidual = createCueResidual(layout, step);
	const direction = Math.sign(step.distanceM);
	const lastMovement = movements.findLast(
		({ index, distanceM }) => index <= pathIndex && Math.abs(distanceM) > 2 * MIN_MOVEMENT_M,
	);
	const steerRad =
		lastMovement?.lock * Math.sign(step.steerRad) > TURNED_LOCK
			? lastMovement.lock * MAX_STEER_RAD
			: step.steerRad;
	const getResidualAt = (offsetM) =>
		getResidual(
			advancePose(poses[pathIndex], steerRad, direction * offsetM, layout.vehicle.wheelbaseM),
		);
	for (let offsetM = 0; offsetM < SEARCH_RANGE_M; offsetM += SEARCH_INCREMENT_M) {
		const sign = [1, -1].find((side) => {
			const [near, far] = [offsetM, offsetM + SEARCH_INCREMENT_M].map((valueM) =>
				getResidualAt(side * valueM),
			);
			return near * far <= 0 && Math.abs(near - far) < 1;
		});
		if (sign) return -sign * offsetM;
	}
	return NaN;
};

/** On an odd site the ideal turn also makes up for the car's distance from the ideal path. */
const estimateTrimM = (layout, step, pose) =>
	Math.abs(measurePastCueM({ layout, poses: [step.triggerPose], movements: [] }, step, 0)) +
	Math.abs(toLocalPoint(step.triggerPose, pose).y);

/** A stated error may leave out the trim of the ideal path, but never exceeds the true one. */
const isTrueDelta = (statedM, trueM, trimM = 0) => {
	const toleranceM = TOLERANCE_M + 0.02 * Math.abs(trueM);
	return (
		Math.abs(statedM - trueM) <= Math.max(MAX_TRIM_M, trimM) + toleranceM &&
		statedM >= Math.min(0, trueM) - toleranceM &&
		statedM <= Math.max(0, trueM) + toleranceM
	);
};

const getSide = (lock) => (Math.abs(lock) > TURNED_LOCK ? Math.sign(lock) : 0);

const isFailed = ({ checks }, ...ids) => ids.some((id) => findCheck(checks, id)?.passed === false);

const OUTCOME_TESTS = {
	passed: ({ passed }) => passed,
	addedUp: ({ turnTimings, amount }) =>
		turnTimings.filter(({ deltaM }) => deltaM).length > 1 &&
		turnTimings.every(({ deltaM }) => Math.abs(deltaM) <= amount),
	noRoom: (facts) =>
		findMoveEnds(facts).some(
			(index) =>
				getClearanceM(
					createStaticColliders(facts.layout),
					facts.layout.vehicle,
					facts.poses[index],
				) < MAX_STOP_GAP_M,
		),
	collision: ({ collided }) => collided,
	curbTouch: ({ contacts }) => contacts.some(({ target }) => target === "curb"),
	curbFar: ({ curbDistanceCm }) => curbDistanceCm > 30,
	curbClose: ({ curbDistanceCm }) => curbDistanceCm < 10,
	offCenter: (facts) => isFailed(facts, "center"),
	angle: (facts) => isFailed(facts, "angle"),
	outsideSpot: (facts) => isFailed(facts, "insideSpot", "insideBay"),
	outsideLane: (facts) => isFailed(facts, "insideLane"),
	farLane: (facts) => isFailed(facts, "farLane"),
	extraMoves: (facts) => isFailed(facts, "moves") && isParked(facts.layout, facts.poses.at(-1)),
};

const findTiming = ({ turnTimings }, stepIndex) =>
	turnTimings.find((timing) => timing.stepIndex === stepIndex);

/** Returns the movements between the timed turns before and after the diagnosed step. */
const getStepMovements = ({ movements, turnTimings, step }) => {
	const startIndex = turnTimings.findLast(
		({ stepIndex, pathIndex }) => stepIndex < step.index && pathIndex !== null,
	)?.pathIndex;
	const endIndex = findTiming({ turnTimings }, step.index)?.pathIndex ?? Infinity;
	return movements.filter(
		({ index, distanceM }) =>
			index > (startIndex ?? 0) && index <= endIndex && Math.abs(distanceM) > MIN_MOVEMENT_M / 4,
	);
};

const hasMovement = (facts, test) =>
	getStepMovements(facts).some(
		({ distanceM, lock }) =>
			distanceM * facts.step.distanceM > 0 && test(lock * (Math.sign(facts.step.steerRad) || 1)),
	);

/** Returns the path indexes at which the gear or the side of the wheel changed, or the drive ended. */
const findMoveEnds = ({ movements }) =>
	movements
		.filter(({ distanceM }) => Math.abs(distanceM) > MIN_MOVEMENT_M / 4)
		.filter(
			({ distanceM, lock }, index, all) =>
				!all[index + 1] ||
				all[index + 1].distanceM * distanceM < 0 ||
				getSide(all[index + 1].lock) !== getSide(lock),
		)
		.map(({ index }) => index);

const isTrueStop = (facts, sign) =>
	findMoveEnds(facts).some((index) =>
		isTrueDelta(sign * facts.amount, measurePastCueM(facts, facts.step, index)),
	);

const measureStart = (facts) => {
	const [{ stepIndex, pathIndex }] = facts.turnTimings;
	const pose = facts.poses[pathIndex];
	return {
		offsetM: facts.layout.roadSign * toLocalPoint(facts.plan.steps[stepIndex].triggerPose, pose).y,
		angleDeg: Math.abs(toDegrees(pose.headingRad)),
	};
};

const CAUSE_TESTS = {
	...OUTCOME_TESTS,
	none: ({ passed, contacts, turnTimings }) =>
		passed &&
		contacts.every(({ target }) => target === "bounds") &&
		turnTimings.every(({ deltaM }) => Math.abs(deltaM) <= 0.3),
	notDriven: ({ movements }) =>
		movements.reduce((sumM, { distanceM }) => sumM + Math.abs(distanceM), 0) < 0.11,
	notInSpot: ({ layout, poses }) => !isCenterInSpot(layout, poses.at(-1)),
	reverseEntryExpected: (facts) => isFailed(facts, "entry", "facing"),
	forwardEntryExpected: (facts) => isFailed(facts, "entry", "facing"),
	againstTraffic: (facts) => isFailed(facts, "facing"),
	turnEarly: (facts) => findTiming(facts, facts.step.index).deltaM === -facts.amount,
	turnLate: (facts) => findTiming(facts, facts.step.index).deltaM === facts.amount,
	turnMissed: (facts) =>
		findTiming(facts, facts.step.index).deltaM === null &&
		getStepMovements(facts).some(
			({ index, lock }) =>
				getSide(lock) === getSide(facts.step.steerRad / MAX_STEER_RAD) &&
				measurePastCueM(facts, facts.step, index) > 0.3 - TOLERANCE_M,
		),
	stopEarly: (facts) => isTrueStop(facts, -1),
	stopLate: (facts) => isTrueStop(facts, 1),
	startWide: (facts) => Math.abs(measureStart(facts).offsetM - facts.amount) < TOLERANCE_M,
	startClose: (facts) => Math.abs(measureStart(facts).offsetM + facts.amount) < TOLERANCE_M,
	startSkewed: (facts) => Math.abs(measureStart(facts).angleDeg - facts.amount) < 0.1,
	wrongGear: (facts) =>
		getStepMovements(facts).some(({ distanceM }) => distanceM * facts.step.distanceM < 0),
	turnWrongWay: (facts) => hasMovement(facts, (lock) => lock < -TURNED_LOCK + LOCK_TOLERANCE),
	notSteered: (facts) =>
		facts.step.steerRad !== 0 &&
		hasMovement(facts, (lock) => Math.abs(lock) < TURNED_LOCK + LOCK_TOLERANCE),
	notStraight: (facts) =>
		facts.step.steerRad === 0 && hasMovement(facts, (lock) => Math.abs(lock) > LOCK_TOLERANCE),
	partialLock: (facts) =>
		hasMovement(facts, (lock) => Math.abs(lock - facts.amount) < LOCK_TOLERANCE),
	slowSteering: (facts) => hasMovement(facts, (lock) => lock < 1 - LOCK_TOLERANCE),
	unevenUnwind: (facts) =>
		getStepMovements(facts).some(
			({ index, lock }) =>
				Math.abs(facts.poses[index].headingRad + lock * MAX_STEER_RAD) > toRadians(3),
		),
	unfinished: ({ passed, collided, step, movements, turnTimings }) =>
		!passed &&
		!collided &&
		movements.at(-1).distanceM * step.distanceM >= 0 &&
		turnTimings.every(({ stepIndex, deltaM }) => stepIndex < step.index || deltaM === null),
};

/** A turn cannot have caused what went wrong after the car had stood within the limits. */
const isParkedBeforeOutcome = (facts) => {
	const { layout, poses, contacts, outcome, step, cause } = facts;
	if (outcome !== "collision" || !/^(turnEarly|turnLate|start)/.test(cause)) return false;
	const { pathIndex } = step ? findTiming(facts, step.index) : facts.turnTimings[0];
	const contactIndex = contacts.find(({ isCollision }) => isCollision).pathIndex;
	return findMoveEnds(facts).some(
		(index) => index >= pathIndex && index < contactIndex && isParked(layout, poses[index]),
	);
};

/** Returns a description of each statement in the review of `result` that its path contradicts. */
export const findFalseStatements = (result) => {
	const { layout, plan, diagnosis, turnTimings } = result;
	const poses = getPoses(result);
	const facts = {
		...result,
		...diagnosis,
		poses,
		movements: getMovements(poses, layout.vehicle),
		step: plan.steps[diagnosis.stepIndex],
	};
	const falseTimings = turnTimings
		.filter(({ deltaM }) => deltaM !== null)
		.map(({ stepIndex, deltaM, pathIndex }) => ({
			stepIndex,
			deltaM,
			trueM: measurePastCueM(facts, plan.steps[stepIndex], pathIndex),
			trimM: estimateTrimM(layout, plan.steps[stepIndex], poses[pathIndex]),
		}))
		.filter(({ deltaM, trueM, trimM }) => !isTrueDelta(deltaM, trueM, trimM));
	const isDiagnosisTrue =
		CAUSE_TESTS[diagnosis.cause](facts) &&
		(diagnosis.outcome === null || OUTCOME_TESTS[diagnosis.outcome](facts)) &&
		!isParkedBeforeOutcome(facts);

	return [...falseTimings, ...(isDiagnosisTrue ? [] : [diagnosis])].map((statement) =>
		JSON.stringify(statement),
	);
};
