import { createResolutionGovernor } from "../../scene/passes/createResolutionGovernor";

const recordFrames = (governor, frameCount, framesPerSecond) => {
	for (let index = 0; index < frameCount; index++) governor.recordFrame(1 / framesPerSecond);
};

test("getScale stays 1 after isolated slow frames", () => {
	const governor = createResolutionGovernor();
	for (let stallIndex = 0; stallIndex < 20; stallIndex++) {
		recordFrames(governor, 20, 60);
		recordFrames(governor, 2, 1);
	}
	expect(governor.getScale()).toBe(1);
});

test("getScale falls to its minimum while frames stay slow", () => {
	const governor = createResolutionGovernor();
	recordFrames(governor, 60, 25);
	expect(governor.getScale()).toBe(0.75);
	recordFrames(governor, 600, 25);
	expect(governor.getScale()).toBe(0.55);
});

test("getScale recovers only after a long run of fast frames", () => {
	const governor = createResolutionGovernor();
	recordFrames(governor, 60, 25);
	recordFrames(governor, 300, 60);
	expect(governor.getScale()).toBe(0.75);
	recordFrames(governor, 300, 60);
	expect(governor.getScale()).toBe(1);
});
