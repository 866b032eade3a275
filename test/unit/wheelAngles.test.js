import {
	applyDetents,
	countQuarterTurns,
	moveWheelDrag,
	startWheelDrag,
} from "../../components/driving/wheelAngles";
import { toDegrees, toRadians } from "../../simulation/geometry/angles";

/** Drags along the rim from 12 o'clock through each clockwise angle and returns the wheel's angle. */
const dragAlongRim = (...anglesDeg) => {
	let drag = startWheelDrag(0, 0, -0.4);
	let angleDeg = 0;
	for (const endDeg of anglesDeg) {
		while (angleDeg !== endDeg) {
			angleDeg += 30 * Math.sign(endDeg - angleDeg);
			const angleRad = toRadians(angleDeg);
			drag = moveWheelDrag(drag, 0.4 * Math.sin(angleRad), -0.4 * Math.cos(angleRad));
		}
	}
	return toDegrees(drag.wheelRad);
};

test("moveWheelDrag on the rim accumulates across full turns, with clockwise to the right", () => {
	expect(dragAlongRim(450)).toBeCloseTo(-450);
	expect(dragAlongRim(-450)).toBeCloseTo(450);
});

test("moveWheelDrag clamps at 540 degrees and reverses without a dead zone", () => {
	expect(dragAlongRim(900)).toBeCloseTo(-540);
	expect(dragAlongRim(900, 870)).toBeCloseTo(-510);
});

test("moveWheelDrag from the hub steers by sideways motion, also across the center", () => {
	const drag = startWheelDrag(0, -0.1, 0);

	expect(toDegrees(moveWheelDrag(drag, 0.15, 0).wheelRad)).toBeCloseTo(-270);
	expect(moveWheelDrag(drag, -0.1, 0.3).wheelRad).toBe(0);
});

test.each([
	[-19, 0],
	[21, 21],
	[499, 499],
	[501, 540],
	[-501, -540],
])("applyDetents maps %d degrees to %d", (angleDeg, expectedDeg) => {
	expect(toDegrees(applyDetents(toRadians(angleDeg)))).toBeCloseTo(expectedDeg);
});

test("countQuarterTurns reports straight and full lock only when they are exact", () => {
	const counts = [0, 15, -180, 535, -540].map((angleDeg) => countQuarterTurns(toRadians(angleDeg)));

	expect(counts).toEqual([0, 1, -2, 5, -6]);
});
