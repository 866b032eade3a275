import {
	getCarBody,
	getMirrorRay,
	getParts,
	isPointVisible,
	projectToMirror,
} from "../../simulation/body";
import { CONVEX_RADIUS_M } from "../../simulation/body/mirrors";
import {
	addScaled,
	createPoint,
	getDotProduct,
	normalizeVector,
	subtractPoints,
} from "../../simulation/geometry/vectors";
import { toDegrees } from "../../simulation/geometry/angles";
import { createSampleView, EXTREME_SEATS, SAMPLE_VEHICLES } from "./support/carBodies";

const GLASS_FRACTIONS = [0, 0.5, 1].flatMap((across) => [0, 0.5, 1].map((up) => [across, up]));

const getAngleDeg = (first, second) =>
	toDegrees(Math.acos(Math.min(1, getDotProduct(first, second))));

const reflectRay = (eye, glassPoint, normal) => {
	const incident = normalizeVector(subtractPoints(glassPoint, eye));
	return addScaled(incident, normal, -2 * getDotProduct(incident, normal));
};

const getFieldOfViewDeg = (mirror) =>
	getAngleDeg(getMirrorRay(mirror, 0).direction, getMirrorRay(mirror, 1).direction);

const getGazesShowing = (view, point) =>
	Object.keys(view.gazeTargets).filter((gaze) => isPointVisible(view, gaze, point));

describe.each([
	["left", "mirrorL", "mirrorR", "shoulderL", 1],
	["right", "mirrorR", "mirrorL", "shoulderR", -1],
])("with the wheel on the %s", (wheelSide, flatGaze, convexGaze, shoulderGaze, driverSign) => {
	const view = createSampleView(SAMPLE_VEHICLES[0], { wheelSide });

	test.each([flatGaze, "interior"])("%s obeys the law of reflection across its glass", (gaze) => {
		const mirror = view.mirrors[gaze];
		for (const fractions of GLASS_FRACTIONS) {
			const { origin, direction } = getMirrorRay(mirror, ...fractions);
			expect(getAngleDeg(direction, reflectRay(view.eye, origin, mirror.normal))).toBeLessThan(
				1e-4,
			);
		}
	});

	test("the convex mirror has the central ray and the horizontal field of a sphere", () => {
		const mirror = view.mirrors[convexGaze];
		const sphereCenter = addScaled(mirror.center, mirror.normal, -CONVEX_RADIUS_M);
		const [innerRay, centralRay, outerRay] = [0, 0.5, 1].map((acrossFraction) => {
			const { origin } = getMirrorRay(mirror, acrossFraction);
			return reflectRay(view.eye, origin, normalizeVector(subtractPoints(origin, sphereCenter)));
		});
		expect(getAngleDeg(getMirrorRay(mirror, 0.5).direction, centralRay)).toBeLessThan(1e-4);
		expect(Math.abs(getFieldOfViewDeg(mirror) - getAngleDeg(innerRay, outerRay))).toBeLessThan(1);
	});

	test.each([
		[flatGaze, 12.9],
		[convexGaze, 22.5],
		["interior", 25.3],
	])("the field of view of %s is within 30%% of a real car's %f degrees", (gaze, expectedDeg) => {
		expect(Math.abs(getFieldOfViewDeg(view.mirrors[gaze]) / expectedDeg - 1)).toBeLessThan(0.3);
	});

	test("only a shoulder check shows a cyclist in the blind spot", () => {
		expect(getGazesShowing(view, createPoint(-1.5, driverSign * 2.4, 1.1))).toEqual([shoulderGaze]);
	});
});

test("only the backup camera shows a low post close behind the car", () => {
	const view = createSampleView();
	expect(getGazesShowing(view, createPoint(view.body.rearX - 0.8, 0, 0.4))).toEqual(["camera"]);
});

test("projectToMirror inverts getMirrorRay and rejects a point behind the glass", () => {
	for (const mirror of Object.values(createSampleView().mirrors)) {
		const { origin, direction } = getMirrorRay(mirror, 0.8, 0.3);
		expect(projectToMirror(mirror, addScaled(origin, direction, 7))).toMatchObject({
			acrossFraction: expect.closeTo(0.8, 9),
			upFraction: expect.closeTo(0.3, 9),
		});
		expect(projectToMirror(mirror, addScaled(origin, direction, -7))).toBeNull();
	}
});

describe.each(SAMPLE_VEHICLES)("in a $lengthM m $bodyStyle, from every extreme seat", (vehicle) => {
	const views = EXTREME_SEATS.map((seat) =>
		createSampleView(vehicle, { ...seat, isCurbMirrorTilted: false }),
	);

	test("each door mirror shows both handles, the curb and the car behind", () => {
		for (const view of views) {
			for (const [side, ySign] of Object.entries({ L: 1, R: -1 })) {
				const points = [
					view.body.features[`frontHandle${side}`],
					view.body.features[`rearHandle${side}`],
					createPoint(-9, ySign * (vehicle.widthM / 2 + 0.25), 0.12),
					createPoint(-6, ySign * (vehicle.widthM / 2 + 0.6), 0.7),
				];
				expect(points.filter((point) => !isPointVisible(view, `mirror${side}`, point))).toEqual([]);
			}
		}
	});

	test("the interior mirror shows the windshield of the car behind", () => {
		for (const view of views) {
			expect(isPointVisible(view, "interior", createPoint(-8, 0, 1.3))).toBe(true);
		}
	});

	test("every gaze but the camera has a part to line up", () => {
		for (const view of views) {
			const hasNoPart = (gaze) => getParts(view, [gaze]).length === 0;
			expect(Object.keys(view.gazeTargets).filter(hasNoPart)).toEqual(["camera"]);
		}
	});

	test("tilting the curb-side mirror brings the road at the rear tire into view", () => {
		EXTREME_SEATS.forEach((seat, index) => {
			// The flat mirror on the driver's side has a narrow field, which begins behind the tire.
			const x = seat.wheelSide === "right" ? -0.7 : 0;
			const roadPoint = createPoint(x, -vehicle.widthM / 2 - 0.12, 0);
			const tiltedView = createSampleView(vehicle, { ...seat, isCurbMirrorTilted: true });
			expect(isPointVisible(views[index], "mirrorR", roadPoint)).toBe(false);
			expect(isPointVisible(tiltedView, "mirrorR", roadPoint)).toBe(true);
			expect(tiltedView.mirrors.mirrorL).toEqual(views[index].mirrors.mirrorL);
		});
	});
});

test.each(SAMPLE_VEHICLES.slice(0, 3))(
	"the far side windows of a $bodyStyle show the parts of a hatchback parked 1 m away",
	(vehicle) => {
		const view = createSampleView(vehicle);
		const neighbor = getCarBody(SAMPLE_VEHICLES[0]);
		const neighborY = -(vehicle.widthM + neighbor.widthM) / 2 - 1;
		for (const partId of ["sideWindowMiddleR", "rearSideWindowMiddleR", "quarterWindowMiddleR"]) {
			const { gaze, point } = getParts(view).find(({ id }) => id === partId);
			const eye = view.getEye(gaze);
			for (const featureId of ["tailLightL", "doorMirrorL", "frontHandleL"]) {
				const { y, z } = neighbor.features[featureId];
				const scale = (neighborY + y - eye.y) / (point.y - eye.y);
				const alignedPoint = { ...addScaled(eye, subtractPoints(point, eye), scale), z };
				expect(isPointVisible(view, gaze, alignedPoint)).toBe(true);
			}
		}
	},
);

test("getCarBody rejects an unknown bodyStyle", () => {
	expect(() => getCarBody({ lengthM: 4, widthM: 1.8, bodyStyle: "bus" })).toThrow(RangeError);
});
