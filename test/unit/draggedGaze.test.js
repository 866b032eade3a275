import { findDraggedGaze } from "../../scene/cameras/draggedGaze";
import { getPitchRad, getYawRad } from "../../scene/cameras/headPose";
import { getWindowFieldScale } from "../../scene/cameras/windowFraming";
import { getLayoutDriverView, MIRROR_GAZES } from "../../simulation/body";
import { toRadians } from "../../simulation/geometry/angles";
import { createSampleLesson } from "./support/cases";
import { getSampleRenderView, PORTRAIT } from "./support/screenLayout";

describe.each(["left", "right"])("findDraggedGaze with the wheel on the %s", (wheelSide) => {
	const lesson = createSampleLesson({}, { wheelSide });
	const renderView = getSampleRenderView(lesson, PORTRAIT, false);
	const driverView = getLayoutDriverView(lesson.layout);
	const { body, eye, gazeTargets } = driverView;
	const findGaze = (yawRad, pitchRad) => {
		const head = { ...driverView.getEyeAtYaw(yawRad), yawRad, pitchRad };
		head.fieldScale = getWindowFieldScale(body, head, renderView);
		return findDraggedGaze(driverView, head, renderView);
	};

	test.each([
		[0, 0, null],
		[85, 0, null],
		[100, 0, "shoulderL"],
		[-140, 0, "shoulderR"],
		[170, 0, "rearWindow"],
		[-170, 0, "rearWindow"],
		[-170, -15, "rearWindow"],
		[-170, -30, null],
		[-170, 25, null],
		[-140, -45, null],
	])("a yaw of %d° and a pitch of %d° is %s", (yawDeg, pitchDeg, expectedGaze) => {
		expect(findGaze(toRadians(yawDeg), toRadians(pitchDeg))).toBe(expectedGaze);
	});

	test.each(MIRROR_GAZES)("facing the glass of %s is that mirror", (gaze) => {
		const center = gazeTargets[gaze];
		expect(findGaze(getYawRad(eye, center), getPitchRad(eye, center))).toBe(gaze);
	});
});
