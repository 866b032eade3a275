import { separatePoints } from "../../components/review/markerLayout";
import { getReplayFraction, getReplayGeometry } from "../../components/review/replayGeometry";
import { getSafetyMarkers } from "../../components/review/safetyCheckGroups";
import { createSampleLesson } from "./support/cases";
import { drivePlan, getTurnSteps } from "./support/driving";

const lesson = createSampleLesson();
const attempt = drivePlan(lesson);
const geometry = getReplayGeometry(attempt);

test("each turn's marker has the number of its step", () => {
	expect(geometry.markers.filter(({ color }) => color === "cue").map(({ label }) => label)).toEqual(
		getTurnSteps(lesson).map(({ index }) => `${index + 1}`),
	);
});

test("only a moment with a missed check gets a safety marker", () => {
	const safetyChecks = [
		{ pathIndex: 2, isMade: true },
		{ pathIndex: 7, isMade: true },
		{ pathIndex: 7, isMade: false },
		{ pathIndex: 7, isMade: false },
	];

	expect(getSafetyMarkers({ safetyChecks })).toMatchObject([{ pathIndex: 7, label: "×" }]);
});

test("markers on one point in a corner move apart and stay in view", () => {
	const point = { x: 0.5, y: 0.5 };
	const positions = separatePoints(Array(12).fill(point), 1, {
		minX: 0,
		maxX: 15,
		minY: 0,
		maxY: 8,
	});

	expect(positions[0]).toBe(point);
	positions.forEach(({ x, y }, index) => {
		expect(Math.min(x, y)).toBeGreaterThanOrEqual(0.5);
		for (const other of positions.slice(0, index))
			expect(Math.hypot(other.x - x, other.y - y)).toBeGreaterThan(0.99);
	});
});

test("seeking to the time of a turn shows the car at that turn", () => {
	for (const { pathIndex } of attempt.turnTimings) {
		const { t, x, y } = attempt.path[pathIndex];
		const pose =
			geometry.poses[Math.round(getReplayFraction(geometry, t) * (geometry.poses.length - 1))];

		expect(Math.hypot(pose.x - x, pose.y - y)).toBeLessThan(0.06);
	}
});
