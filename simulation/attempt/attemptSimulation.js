import { createCheckPrompter } from "../coach/checkPrompter";
import { createCueCoach } from "../coach/cueCoach";
import { createGuidedCoach } from "../coach/guidedCoach";
import { findLessonStepNumber } from "../coach/stepNumbers";
import { checkDrive } from "../rules/passChecks";
import { getRuleSet } from "../rules/ruleSets";
import { createLookTimer } from "../safety/looks";
import { createTurnSignal } from "../safety/turnSignal";
import { scoreAttempt } from "../scoring/scoreAttempt";
import { createTrackRecorder } from "../traffic/trackRecorder";
import { GEAR_DIRECTIONS } from "../vehicle";
import { getAttemptStart } from "./attemptStart";
import { createEngine } from "./engine";
import { createEventLog } from "./eventLog";
import { createSnapshotStore } from "./snapshotStore";
import { createTrace, extendTrace } from "./trace";

const COACH_FACTORIES = { guided: createGuidedCoach, cues: createCueCoach };
/** A contact lasts, and is recorded once, until the car has moved this far from it. */
const CONTACT_RELEASE_M = 0.08;

/** Returns one attempt at `lesson`. docs/attempts.md describes the interface. */
export const createAttemptSimulation = ({ lesson, level, resumePoint = null }) => {
	const start = getAttemptStart(lesson, resumePoint);
	const input = {
		wheelRad: start.wheelRad,
		gear: start.gear,
		isThrottlePressed: false,
		gaze: null,
		signal: null,
	};
	const engine = createEngine(lesson, start.pose, input);
	const { state } = engine;
	const draft = {
		status: "driving",
		hasMoved: false,
		gear: state.gear,
		signal: null,
		plan: lesson.plan,
		step: null,
		stepNumber: null,
		stepCount: lesson.plan.steps.length,
		contact: null,
		reachedStep: null,
		mistake: null,
		nearTarget: null,
		failure: null,
		instruction: null,
		needsGear: null,
		needsWheel: null,
		checkAction: null,
		hazard: null,
	};
	const { publish, queueEvent, subscribe, getSnapshot } = createSnapshotStore(draft);
	const trace = createTrace(state);
	const { events, logEvent, logInputChanges } = createEventLog(state, trace, input);
	const turnSignal = createTurnSignal(state, input);
	const lookTimer = createLookTimer(state, input, (gaze) => logEvent("lookCounted", { gaze }));
	const trackRecorder = createTrackRecorder(engine.traffic.bodies);

	// Fixing a park takes as many moves as the place where the car stands calls for.
	const scoredLayout = resumePoint?.pose
		? { ...lesson.layout, ruleSet: { ...getRuleSet(lesson.layout), moves: {} } }
		: lesson.layout;

	/** @returns {import("../rules/criteria").Drive} */
	const getDrive = (plannedSegments = []) => ({
		layout: scoredLayout,
		level,
		plan: lesson.plan,
		startPose: start.skippedSegments.length > 0 ? lesson.plan.startPose : start.pose,
		segments: [...start.skippedSegments, ...trace, ...plannedSegments],
		trace,
		events,
	});

	const coach = COACH_FACTORIES[level]?.({
		layout: lesson.layout,
		firstStep: lesson.plan.steps[start.stepIndex],
		engine,
		input,
		draft,
		queueEvent,
		getChecks: (plannedSegments) => checkDrive(getDrive(plannedSegments)),
	});
	const prompter = level === "guided" ? createCheckPrompter(state, draft, getDrive) : null;
	const isTimed = Boolean(lesson.layout.ruleSet?.time);
	let contactTravelledM = 0;
	let result = null;

	const isEnded = () => draft.status === "ended";

	const endAttempt = () => {
		if (isEnded()) return;
		engine.stop();
		trackRecorder.recordSample(state.timeS);
		logEvent("ended");
		draft.status = "ended";
	};

	const recordContact = (contact) => {
		draft.contact = logEvent("contact", contact);
		contactTravelledM = state.travelledM;
		queueEvent({ eventType: "contact", contact: draft.contact });
		if (level === "test" && contact.isCollision) endAttempt();
	};

	const hasContactEnded = () => {
		const { colliderIndex, backOffGear } = draft.contact;
		const bodyIndex = colliderIndex - engine.staticColliders.length;
		const hasRoadUserLeft =
			bodyIndex >= 0 && !engine.traffic.isBodyNear(bodyIndex, -GEAR_DIRECTIONS[backOffGear]);
		return hasRoadUserLeft || Math.abs(state.travelledM - contactTravelledM) > CONTACT_RELEASE_M;
	};

	const controller = {
		beforeMove: (limits) => {
			if (isEnded()) {
				limits.speedMps = 0;
				return;
			}
			turnSignal.update();
			logInputChanges();
			lookTimer.update();
			trackRecorder.recordSampleIfDue(state.timeS);
			coach?.beforeMove?.(limits);
		},
		afterMove: (distanceM, contact) => {
			if (distanceM !== 0) {
				draft.hasMoved = true;
				extendTrace(trace, state, distanceM);
			}
			if (draft.contact && hasContactEnded()) draft.contact = null;
			if (contact && contact.colliderIndex !== draft.contact?.colliderIndex) recordContact(contact);
			const { step, plan } = state;
			const { mistake } = draft;
			coach?.afterMove(distanceM, contact);
			prompter?.afterMove(distanceM);
			if (draft.mistake && draft.mistake !== mistake)
				logEvent("coachBraked", { stepIndex: step.index, ruleId: step.ruleId });
			if (state.plan !== plan)
				logEvent("replanned", { stepIndex: step?.index ?? plan.steps.length });
		},
	};

	const publishState = () => {
		if (isEnded()) state.sensors.nearestM = Infinity;
		draft.gear = state.gear;
		draft.signal = input.signal;
		draft.plan = state.plan;
		if (draft.step !== state.step) {
			const coachedSteps = state.step ? state.plan.steps.slice(0, state.step.index + 1) : [];
			draft.stepNumber = findLessonStepNumber(lesson.plan.steps, coachedSteps);
		}
		draft.step = state.step;
		publish();
	};

	const advance = (deltaS) => {
		if (isEnded()) return;
		engine.advance(deltaS, controller);
		publishState();
	};

	const finish = () => {
		endAttempt();
		result ??= scoreAttempt({
			lesson,
			level,
			drive: getDrive(),
			roadUserTracks: trackRecorder.tracks,
			firstStepIndex: start.stepIndex,
			coachedStep: lesson.plan.steps[draft.stepNumber - 1],
			isPractice: Boolean(resumePoint),
		});
		publishState();
		return result;
	};

	publishState();
	return {
		lesson,
		level,
		input,
		state,
		events,
		advance,
		isIdle: () =>
			isEnded() || (!isTimed && engine.isIdle() && turnSignal.isIdle() && lookTimer.isIdle()),
		stop: engine.stop,
		subscribe,
		getSnapshot,
		finish,
	};
};
