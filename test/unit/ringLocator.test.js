import { Vector3 } from "three";
import { createRingLocator } from "../../scene/cameras/createRingLocator";
import { getDriverViewWithTilt } from "../../scene/cameras/mirrorTilt";
import { MIRROR_GAZES, projectToMirror } from "../../simulation/body";
import { toLocalPoint, toWorldPoint } from "../../simulation/geometry/frames";
import { createSampleLesson } from "./support/cases";

/** Returns the ring of the first mirror edge at its reference point, in the glass and along that edge. */
const locateEdgeRing = (maneuverId, wheelSide) => {
	const { layout, plan } = createSampleLesson({ maneuverId }, { wheelSide });
	const step = plan.steps.find(
		({ gaze, cue }) => MIRROR_GAZES.includes(gaze) && cue.cueType === "edge",
	);
	const point = new Vector3();
	createRingLocator(layout)(step, step.cue, step.triggerPose, point);
	const edgePose = { ...step.cue.featurePoint, headingRad: layout.targetPose.headingRad };
	return {
		...projectToMirror(getDriverViewWithTilt(layout, true).mirrors[step.gaze], point),
		shift: toLocalPoint(edgePose, toWorldPoint(step.triggerPose, point)),
	};
};

test.each([
	["parallel-left-three", "left"],
	["parallel-left-two", "left"],
	["parallel-right-three", "right"],
	["perpendicular-right-reverse", "left"],
])("the ring of %s with wheelSide %s is on its edge and inside the glass", (...parameters) => {
	const { acrossFraction, upFraction, shift } = locateEdgeRing(...parameters);

	expect(upFraction).toBeLessThan(0.85);
	expect(Math.abs(acrossFraction - 0.5)).toBeLessThan(0.35);
	expect(shift.y).toBeCloseTo(0);
});

test("a ring that fits in the glass stays on its feature point", () => {
	expect(locateEdgeRing("parallel-right-three", "left").shift.x).toBeCloseTo(0);
});
