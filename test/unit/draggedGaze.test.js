import { findDraggedGaze } from "../../scene/cameras/draggedGaze";
import { getPitchRad, getYawRad } from "../../scene/cameras/headPose";
import { getLayoutDriverView, MIRROR_GAZES } from "../../simulation/body";
import { toRadians } from "../../simulation/geometry/angles";
import { createSampleLesson } from "./support/cases";

describe.each(["left", "right"])("findDraggedGaze with the wheel on the %s", (wheelSide) => {
	const driverView = getLayoutDriverView(createSampleLesson({}, { wheelSide }).layout);
	const { eye, gazeTargets } = driverView;
	const findGaze = (yawRad, pitchRad) => findDraggedGaze(driverView, { ...eye, yawRad, pitchRad });

	test.each([
		[0, 0, null],
		[85, 0, null],
		[100, 0, "shoulderL"],
		[-140, 0, "shoulderR"],
		[170, 0, "rearWindow"],
		[-170, 0, "rearWindow"],
		[-140, -45, null],
	])("a yaw of %d° and a pitch of %d° is %s", (yawDeg, pitchDeg, expectedGaze) => {
		expect(findGaze(toRadians(yawDeg), toRadians(pitchDeg))).toBe(expectedGaze);
	});

	test.each(MIRROR_GAZES)("facing the glass of %s is that mirror", (gaze) => {
		const center = gazeTargets[gaze];
		expect(findGaze(getYawRad(eye, center), getPitchRad(eye, center))).toBe(gaze);
	});
});
