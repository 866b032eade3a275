import { createResolutionGovernor } from "../../scene/passes/createResolutionGovernor";

const recordFrames = (governor, frameCount, framesPerSecond) => {
	for (let index = 0; index < frameCount; index++) governor.recordFrame(1 / framesPerSecond);
};

test("the resolution scale stays 1 through isolated stalls", () => {
	const governor = createResolutionGovernor();
	for (let stallIndex = 0; stallIndex < 20; stallIndex++) {
		recordFrames(governor, 20, 60);
		recordFrames(governor, 2, 1);
	}
	expect(governor.getScale()).toBe(1);
});

test("the resolution scale falls to a floor while frames stay slow", () => {
	const governor = createResolutionGovernor();
	recordFrames(governor, 60, 25);
	expect(governor.getScale()).toBe(0.75);
	recordFrames(governor, 600, 25);
	expect(governor.getScale()).toBe(0.55);
});

test("the resolution scale recovers only after a long run of fast frames", () => {
	const governor = createResolutionGovernor();
	recordFrames(governor, 60, 25);
	recordFrames(governor, 300, 60);
	expect(governor.getScale()).toBe(0.75);
	recordFrames(governor, 300, 60);
	expect(governor.getScale()).toBe(1);
});
