import { getBeepIntervalS, getGuidelines } from "../../simulation/attempt";
import { toRadians } from "../../simulation/geometry/angles";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { holdThrottleFor, startAttempt, startAttemptAt } from "./support/attempts";
import { createSampleLesson } from "./support/cases";
import { driveDistance } from "./support/driving";

const NO_ECHOES = [Infinity, Infinity, Infinity, Infinity];

test.each([
	[1.5, 1],
	[0.9, 0.5],
	[0.3, 0],
	[0.1, 0],
])("getBeepIntervalS(%p) is %p", (distanceM, expectedIntervalS) => {
	expect(getBeepIntervalS(distanceM)).toBeCloseTo(expectedIntervalS, 9);
});

test("getBeepIntervalS is null beyond 1.5 m", () => {
	expect([1.51, Infinity].map(getBeepIntervalS)).toEqual([null, null]);
});

test.each([-35, -20, -3, 0, 11, 35])(
	"the car follows its guidelines within 2 cm over 3 m at %p°",
	(steerDeg) => {
		const lesson = createSampleLesson();
		const { vehicle } = lesson.layout;
		const startPose = { x: 3, y: 5.8, headingRad: 0 };
		const simulation = startAttemptAt(lesson, startPose);
		const { state } = simulation;
		const steerRad = toRadians(steerDeg);
		const guidelines = getGuidelines(vehicle, steerRad);

		for (const { distanceM, pointIndex } of guidelines.marks) {
			driveDistance(simulation, { distanceM: -distanceM - state.travelledM, steerRad });
			for (const [side, sign] of Object.entries({ left: 1, right: -1 })) {
				const corner = { x: -vehicle.rearOverhangM, y: (sign * vehicle.widthM) / 2 };
				const expectedPoint = toWorldPoint(startPose, guidelines[side][pointIndex]);
				expect(
					getHorizontalDistanceM(toWorldPoint(state.pose, corner), expectedPoint),
				).toBeLessThan(0.02);
			}
		}
		expect(state.travelledM).toBeCloseTo(-3);
	},
);

describe("sensors", () => {
	test("nearestM is the gap at the bumper that leads in the selected gear", () => {
		const simulation = startAttempt("test", { maneuverId: "pullOut-right", aid: "beeps" });
		const { vehicle, spot } = simulation.lesson.layout;
		const { pose, sensors } = simulation.state;
		const getNearestM = (gear) => {
			simulation.input.gear = gear;
			simulation.advance(0);
			return sensors.nearestM;
		};
		driveDistance(simulation, { distanceM: -0.3, steerRad: 0 });
		const rearGapM = pose.x - vehicle.rearOverhangM;

		expect(getNearestM("neutral")).toBe(Infinity);
		expect(getNearestM("drive")).toBeCloseTo(spot.lengthM - vehicle.lengthM - rearGapM);
		expect(getNearestM("reverse")).toBeCloseTo(rearGapM);
		simulation.finish();
		expect(sensors.nearestM).toBe(Infinity);
	});

	test.each([
		[
			"a parked car",
			"none",
			({ obstacles, spot }) => {
				const { x, y, widthM } = obstacles.find((box) => box.x > spot.x && box.y < spot.widthM);
				return { x: x - 2, y: y + widthM / 2 };
			},
		],
		["a high curb", "highCurb", ({ spot }) => ({ x: spot.x, y: 0 })],
	])(
		"a front corner that swings into %s in reverse shows in its sector",
		(_, obstacle, getEdge) => {
			const lesson = createSampleLesson({
				maneuverId: "forwardParallel-right",
				obstacle,
				aid: "beeps",
			});
			const { x, y } = getEdge(lesson.layout);
			// From any closer, the door mirror would touch first.
			const startPose = { x, y: y + lesson.layout.vehicle.widthM / 2 + 0.4, headingRad: 0 };
			const simulation = startAttemptAt(lesson, startPose);
			const { front } = simulation.state.sensors;
			expect(front[3]).toBeGreaterThan(0.3);

			simulation.input.wheelRad = MAX_WHEEL_RAD;
			holdThrottleFor(simulation, "reverse", 4);
			expect(simulation.getSnapshot().contact.isCollision).toBe(true);
			expect(front[3]).toBeCloseTo(0);
			expect(front[0]).toBe(Infinity);
		},
	);

	const readSensorsFacingRoad = (obstacle, x, aid = "beeps") => {
		const lesson = createSampleLesson({ maneuverId: "forwardParallel-right", obstacle, aid });
		const y = lesson.layout.vehicle.rearOverhangM + 0.4;
		return startAttemptAt(lesson, { x, y, headingRad: Math.PI / 2 }).state.sensors;
	};

	test("a post behind the left corner shows in the left sector and not in the right", () => {
		const { layout } = createSampleLesson({
			maneuverId: "forwardParallel-right",
			obstacle: "post",
		});
		const post = layout.obstacles.at(-1);
		const { front, rear } = readSensorsFacingRoad("post", post.x + 0.6);

		expect(rear[0]).toBeCloseTo(0.4 - post.y - post.widthM / 2);
		expect(rear[3]).toBe(Infinity);
		expect(front).toEqual(NO_ECHOES);
	});

	test("readings include a high curb, exclude a normal curb and stay empty without the aid", () => {
		expect(readSensorsFacingRoad("highCurb", 6).rear).toEqual(Array(4).fill(expect.closeTo(0.4)));
		expect(readSensorsFacingRoad("none", 6).rear).toEqual(NO_ECHOES);
		expect(readSensorsFacingRoad("highCurb", 6, "none").rear).toEqual(NO_ECHOES);
	});
});
