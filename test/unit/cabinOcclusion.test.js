import { PerspectiveCamera, Vector3 } from "three";
import { aimSeatCamera } from "../../scene/cameras/perspectiveCameras";
import {
	listWindowOutlines,
	updateBlindArea,
	updateWindowBand,
} from "../../scene/passes/cabinOcclusion";
import { createRenderView } from "../../scene/passes/renderViews";
import { getPanelPoint, getWindowEdge } from "../../simulation/body/greenhouse";
import { toRadians } from "../../simulation/geometry/angles";
import { createRange, interpolate } from "../../simulation/geometry/scalars";
import { createSampleView, EXTREME_SEATS, SAMPLE_VEHICLES } from "./support/carBodies";
import { LANDSCAPE, PORTRAIT } from "./support/screenLayout";

const FRACTIONS = createRange(0, 1, 0.125);
const VIEWS = SAMPLE_VEHICLES.map((vehicle, index) =>
	createSampleView(vehicle, EXTREME_SEATS[index % EXTREME_SEATS.length]),
);

/** Returns a grid of car-frame points on every window. */
const listGlassPoints = ({ windows }) =>
	Object.values(windows).flatMap((opening) =>
		FRACTIONS.flatMap((upFraction) => {
			const z = interpolate(opening.bottom.z, opening.top.z, upFraction);
			const [min, max] = ["min", "max"].map((edge) => getWindowEdge(opening, edge, z));
			return FRACTIONS.map((fraction) =>
				getPanelPoint(opening.panel, interpolate(min, max, fraction), z),
			);
		}),
	);

const getBandAndCamera = (view, size, yawRad, pitchRad, fieldScale = 1) => {
	const camera = new PerspectiveCamera();
	const head = { ...view.getEyeAtYaw(yawRad), yawRad, pitchRad, fieldScale };
	aimSeatCamera(camera, head, createRenderView("seat", size));
	camera.updateMatrixWorld();
	const band = {};
	updateWindowBand(band, listWindowOutlines(view.body), camera);
	return { band, camera };
};

test.each([
	["portrait", PORTRAIT, 1],
	["landscape", LANDSCAPE, 1],
	["a magnified view", LANDSCAPE, 0.25],
])("the window band holds all glass on the screen in %s", (_, size, fieldScale) => {
	const point = new Vector3();
	for (const view of VIEWS) {
		const glassPoints = listGlassPoints(view.body);
		for (const yawDeg of createRange(-175, 175, 25)) {
			for (const pitchDeg of [-45, -10, 25]) {
				const { band, camera } = getBandAndCamera(
					view,
					size,
					toRadians(yawDeg),
					toRadians(pitchDeg),
					fieldScale,
				);
				const isCutOff = (glassPoint) => {
					const { x, y, z } = point.copy(glassPoint).project(camera);
					const isOnScreen = Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) < 1;
					const [column, row] = [(x + 1) / 2, (y + 1) / 2];
					const isInLowerPart = column >= band.lowerLeft && column <= band.lowerRight;
					const bottom = isInLowerPart ? band.bottom : band.splitHeight;
					return isOnScreen && (row < bottom || row > band.top);
				};
				expect(glassPoints.find(isCutOff)).toBeUndefined();
			}
		}
	}
});

test("the window band of a look across the cabin leaves out half of the screen", () => {
	const { band } = getBandAndCamera(createSampleView(), PORTRAIT, -Math.PI / 2, 0);
	expect(band.top - band.bottom).toBeLessThan(0.5);
});

test("looking ahead in landscape, the lowest rows of the band hold only the driver's window", () => {
	const { band } = getBandAndCamera(createSampleView(), LANDSCAPE, 0, 0, 1.25);
	expect(band.splitHeight - band.bottom).toBeGreaterThan(0.1);
	expect(band.lowerRight).toBeLessThan(0.4);
});

test("the blind area surrounds the car, and no window shows road inside it", () => {
	for (const view of VIEWS) {
		for (const eye of ["windshield", "shoulderL", "shoulderR"].map(view.getEye)) {
			const area = {};
			updateBlindArea(area, view.body, eye);
			const isInside = ({ x, y }) =>
				x > area.minX && x < area.maxX && y > area.minY && y < area.maxY;
			const groundPoints = listGlassPoints(view.body)
				.filter(({ z }) => z < eye.z)
				.map((point) => new Vector3().lerpVectors(eye, point, eye.z / (eye.z - point.z)));

			expect(groundPoints.filter(isInside)).toEqual([]);
			expect(isInside({ x: view.body.frontX, y: view.body.halfWidthM })).toBe(true);
			expect(isInside({ x: view.body.rearX, y: -view.body.halfWidthM })).toBe(true);
		}
	}
});
