// Where the two kinds of practice that a review offers begin.
import { getLocalBounds } from "../geometry/boxes";
import { planRecovery } from "../planner";
import { getVehicleBox } from "../vehicle";

/** These go wrong at the beginning of their step, so the practice starts at the end of the one before. */
export const CONTROL_CAUSES = [
	"wrongGear",
	"turnWrongWay",
	"notSteered",
	"notStraight",
	"partialLock",
	"slowSteering",
	"unevenUnwind",
];

/** No correction of the car's position answers these. */
const UNFIXABLE_CAUSES = [
	"traffic",
	"notDriven",
	"againstTraffic",
	"forwardEntryExpected",
	"reverseEntryExpected",
];

/** Returns the `resumePoint` of "Retry from here", or null where a plain retry does the same. */
export const findResumePoint = ({ cause, stepIndex }) => {
	if (stepIndex === null) return null;
	const resumeIndex = CONTROL_CAUSES.includes(cause) ? stepIndex - 1 : stepIndex;
	return resumeIndex < 0 ? null : { stepIndex: resumeIndex };
};

/** Returns the stored attempt's `resumePoint` in `currentPlan`, whose routine may have changed. */
export const convertResumePoint = ({ plan, resumePoint }, currentPlan) => {
	const { index, textKey } = plan.steps[resumePoint.stepIndex];
	const candidates = currentPlan?.steps.filter((step) => step.textKey === textKey) ?? [];
	return {
		stepIndex: (candidates.find((step) => step.index === index) ?? candidates[0])?.index ?? 0,
	};
};

const hasEnteredSpot = ({ spot, vehicle }, pose) => {
	const { minX, maxX, minY, maxY } = getLocalBounds(spot, getVehicleBox(vehicle, pose));
	return Math.max(minX, -maxX) < spot.lengthM / 2 && Math.max(minY, -maxY) < spot.widthM / 2;
};

/** Returns the pose from which "Fix this park" starts, or null when there is nothing to fix or no way to. */
export const findFixPose = (layout, pose, { cause }) => {
	if (UNFIXABLE_CAUSES.includes(cause) || layout.maneuver.goalRegion === "lane") return null;
	if (!hasEnteredSpot(layout, pose)) return null;
	const recovery = planRecovery(layout, pose);
	return recovery?.steps.length > 0 ? recovery.startPose : null;
};
