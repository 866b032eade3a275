import { Vector3 } from "three";
import { createRingLocator } from "../../scene/cameras/createRingLocator";
import { getDriverViewWithTilt } from "../../scene/cameras/mirrorTilt";
import { MANEUVERS } from "../../simulation";
import { getViewpoint, isPointVisible, MIRROR_GAZES, projectToMirror } from "../../simulation/body";
import {
	addScaled,
	getLength,
	normalizeVector,
	subtractPoints,
} from "../../simulation/geometry/vectors";
import { getPointClearanceM } from "../../simulation/geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../../simulation/geometry/frames";
import { collectFeatures } from "../../simulation/referencePoints/features";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { createSampleLesson } from "../unit/support/cases";
import { LANDSCAPE, PORTRAIT } from "../unit/support/screenLayout";
import { expect, test } from "./support/fixtures";
import { getGlProbe, openScenePage } from "./support/scenePage";

/** Car-frame points behind the car, the first further to the left than the second. */
const POINTS_BEHIND = {
	mirrorL: [
		{ x: -7, y: 2.4, z: 0.8 },
		{ x: -7, y: 1.4, z: 0.8 },
	],
	mirrorR: [
		{ x: -1.5, y: -1.15, z: 0.8 },
		{ x: -1.5, y: -1.4, z: 0.8 },
	],
	interior: [
		{ x: -9, y: 0.7, z: 1.1 },
		{ x: -9, y: -0.7, z: 1.1 },
	],
};

/** Half the width of a door mirror, the deepest landmark whose point is at its center. */
const MARKER_OFFSET_M = 0.12;
const GAUGE_MARKER_DISTANCE_M = 0.5;
const DOT_RADIUS_PT = 4.5;
const LINE_OFFSETS_M = [0, 0.35, -0.35, 1, -1, 1.5, -1.5];

/** The contrast ratio that WCAG asks of a graphic. */
const MIN_GRAPHIC_CONTRAST = 3;

/** Returns the scene page with `drawMarker`, which takes a point in the frame of the starting car. */
const openScene = async (page, lesson) => {
	const scene = await openScenePage(page);
	await scene.openLesson(lesson);
	const drawMarker = (point, options) =>
		scene.drawFrame({
			windowSize: LANDSCAPE,
			markerPoint: toWorldPoint(lesson.plan.startPose, point),
			markerRadiusM: 0.12,
			...options,
		});
	return { ...scene, drawMarker };
};

/** Returns the point of the sight line in front of the part, or the obstacle, that `cue` marks. */
const getMarkerPoint = (layout, { featurePoint }, viewpoint) => {
	const direction = normalizeVector(subtractPoints(viewpoint, featurePoint));
	const obstacle = layout.obstacles.find(
		(box) => getPointClearanceM(box, featurePoint) < MARKER_OFFSET_M,
	);
	let point = featurePoint;
	do {
		point = addScaled(point, direction, MARKER_OFFSET_M);
	} while (obstacle && getPointClearanceM(obstacle, point) <= 0);
	return point;
};

const getGaugeMarkerPoint = ({ center, virtualEye }, { featurePoint }, viewpoint) =>
	addScaled(
		viewpoint,
		normalizeVector(subtractPoints(featurePoint, viewpoint)),
		getLength(subtractPoints(center, virtualEye)) + GAUGE_MARKER_DISTANCE_M,
	);

for (const wheelSide of ["left", "right"]) {
	test(`with the wheel on the ${wheelSide}, the mirrors keep left and right and have blind spots`, async ({
		page,
	}) => {
		const lesson = createSampleLesson({}, { wheelSide });
		const { mirrors } = getDriverViewWithTilt(lesson.layout, false);
		const { drawMarker, findColor } = await openScene(page, lesson);

		for (const gaze of MIRROR_GAZES) {
			const xFractions = [];
			for (const point of POINTS_BEHIND[gaze]) {
				await drawMarker(point);
				const marker = await findColor("marker", gaze);
				expect(marker, `${gaze} shows y = ${point.y}`).not.toBeNull();
				xFractions.push(marker.xFraction);

				const { acrossFraction, upFraction } = projectToMirror(mirrors[gaze], point);
				const expectedXFraction = gaze === "mirrorL" ? 1 - acrossFraction : acrossFraction;
				expect(Math.abs(marker.xFraction - expectedXFraction), gaze).toBeLessThan(0.02);
				expect(Math.abs(marker.yFraction - (1 - upFraction)), gaze).toBeLessThan(0.02);
			}
			expect(xFractions[0], `${gaze} shows the left point on the left`).toBeLessThan(xFractions[1]);
		}

		for (const [gaze, y] of [
			["shoulderL", 2.8],
			["shoulderR", -2.8],
		]) {
			for (const windowSize of [PORTRAIT, LANDSCAPE]) {
				await drawMarker({ x: -0.3, y, z: 1.3 }, { gaze, windowSize, markerRadiusM: 0.35 });
				expect(await findColor("marker", "main"), `${gaze} shows the blind spot`).not.toBeNull();
			}
			// The main view shows through an inset's rounded corners, so the head looks ahead.
			await drawMarker({ x: -0.3, y, z: 1.3 }, { markerRadiusM: 0.35 });
			for (const mirrorGaze of MIRROR_GAZES) {
				expect(await findColor("marker", mirrorGaze), `${mirrorGaze} at y = ${y}`).toBeNull();
			}
		}
	});
}

test("the curb-side mirror tilts only in reverse with the setting on", async ({ page }) => {
	const lesson = createSampleLesson();
	const { drawMarker, findColor } = await openScene(page, lesson);
	const point = { x: -2, y: -1.35, z: 0.15 };

	for (const [gear, isMirrorTiltEnabled, isTilted] of [
		["reverse", true, true],
		["reverse", false, false],
		["drive", true, false],
	]) {
		await drawMarker(point, { state: { gear }, isMirrorTiltEnabled, markerRadiusM: 0.07 });
		const { mirrorR } = getDriverViewWithTilt(lesson.layout, isTilted).mirrors;
		const expectedYFraction = 1 - projectToMirror(mirrorR, point).upFraction;
		const { yFraction } = await findColor("marker", "mirrorR");
		expect(Math.abs(yFraction - expectedYFraction), gear).toBeLessThan(0.02);
	}
});

test("at night in rain, the tilted mirror shows the curb, a bay line and the door handle", async ({
	page,
}) => {
	const { openLesson, drawFrame, getLuminance } = await openScenePage(page);

	for (const maneuverId of ["parallel-right-three", "perpendicular-right-reverse"]) {
		const lesson = createSampleLesson({ maneuverId, night: true, rain: true });
		const { targetPose, siteType, spot } = lesson.layout;
		const { mirrors, body } = getDriverViewWithTilt(lesson.layout, true);
		await openLesson(lesson);
		await drawFrame({
			windowSize: LANDSCAPE,
			isMirrorTiltEnabled: true,
			state: { renderPose: targetPose, gear: "reverse" },
		});
		const getContrast = async (...points) => {
			const [light, dark] = await Promise.all(
				points.map((point) => {
					const { acrossFraction, upFraction } = projectToMirror(mirrors.mirrorR, point);
					return getLuminance({
						viewportName: "mirrorR",
						xFraction: acrossFraction,
						yFraction: 1 - upFraction,
					});
				}),
			);
			return (light + 0.05) / (dark + 0.05);
		};

		const y = siteType === "lot" ? -spot.widthM / 2 : -targetPose.y - 0.09;
		const z = siteType === "lot" ? 0 : lesson.layout.curbs[0].heightM;
		const handle = body.features.frontHandleR;
		const handleMiddle = { ...handle, y: handle.y + 0.01 };
		const doorPoint = { ...handle, y: handle.y + 0.06, z: handle.z - 0.15 };
		expect(
			await getContrast({ x: -0.5, y, z }, { x: -0.5, y: y + 0.16, z: 0 }),
			maneuverId,
		).toBeGreaterThan(MIN_GRAPHIC_CONTRAST);
		expect(await getContrast(handleMiddle, doorPoint), maneuverId).toBeGreaterThan(
			MIN_GRAPHIC_CONTRAST,
		);
	}
});

test("the backup camera is mirrored, comes on in reverse and bends its guidelines", async ({
	page,
}) => {
	const { drawMarker, drawFrame, findColor } = await openScene(
		page,
		createSampleLesson({ aid: "view360" }),
	);
	const rearLeftPoint = { x: -1.9, y: 0.7, z: 0.15 };

	await drawMarker(rearLeftPoint, { state: { gear: "drive" } });
	expect(await findColor("marker", "camera")).toBeNull();

	await drawMarker(rearLeftPoint, { state: { gear: "reverse" } });
	expect((await findColor("marker", "camera")).xFraction).toBeLessThan(0.4);
	const surroundMarker = await findColor("marker", "view360");
	expect(surroundMarker.xFraction).toBeLessThan(0.45);
	expect(surroundMarker.yFraction).toBeGreaterThan(0.8);

	await drawMarker(rearLeftPoint, { state: { gear: "reverse" }, mainViewName: "camera" });
	expect((await findColor("marker", "enlargedCamera")).xFraction).toBeLessThan(0.4);
	expect(await findColor("marker", "camera")).toBeNull();
	await drawMarker(rearLeftPoint, { mainViewName: "view360" });
	expect((await findColor("marker", "main")).yFraction).toBeGreaterThan(0.8);

	const findGuidelines = async (steerRad) => {
		await drawFrame({ windowSize: LANDSCAPE, state: { gear: "reverse", steerRad } });
		return findColor("guideline", "camera");
	};
	expect((await findGuidelines(0)).xFraction).toBeCloseTo(0.5, 1);
	expect((await findGuidelines(MAX_STEER_RAD)).xFraction).toBeLessThan(0.4);
	expect((await findGuidelines(-MAX_STEER_RAD)).xFraction).toBeGreaterThan(0.6);
});

test("every step of every variant highlights its landmark in the window or mirror that it names", async ({
	page,
}) => {
	test.slow();
	const { openLesson, drawFrame, findColor } = await openScenePage(page);

	for (const maneuver of MANEUVERS) {
		const lesson = createSampleLesson({ maneuverId: maneuver.id });
		// Each family has a variant on either side, so each is seen in both orientations.
		const windowSize = maneuver.side === "right" ? PORTRAIT : LANDSCAPE;
		await openLesson(lesson);

		for (const step of lesson.plan.steps.filter(({ cue }) => cue.partId ?? cue.featurePoint)) {
			const { gaze, cue, triggerPose } = step;
			const driverView = getDriverViewWithTilt(lesson.layout, step.gear === "reverse");
			const label = `${maneuver.id}, step ${step.index}, ${gaze}`;
			const viewpoint = toWorldPoint(triggerPose, getViewpoint(driverView, gaze));
			const isMirror = MIRROR_GAZES.includes(gaze);
			const { line } = collectFeatures(lesson.layout).get(cue.featureId) ?? {};
			// The own car hides a line where it meets the part, so the marker goes in front of both.
			const isGauge = isMirror && cue.cueType === "edge";
			const markerPoint = isGauge
				? getGaugeMarkerPoint(driverView.mirrors[gaze], cue, viewpoint)
				: getMarkerPoint(lesson.layout, cue, viewpoint);
			const featurePoints = isGauge
				? LINE_OFFSETS_M.map((x) => toWorldPoint({ ...line, ...cue.featurePoint }, { x, y: 0 }))
				: [cue.featurePoint];
			const distanceM = getLength(subtractPoints(markerPoint, viewpoint));
			const frame = {
				windowSize,
				isGuided: true,
				step,
				state: { renderPose: triggerPose, gear: step.gear, step },
				markerPoint,
				markerRadiusM: distanceM * (isMirror ? 0.009 : 0.016),
				// A reflection in the cabin's mirrors must not count as seen through the window.
				markerLayerName: isMirror ? "world" : "seatDetail",
			};
			await drawFrame(frame);

			const viewportName = isMirror ? gaze : "main";
			let marker = await findColor("marker", viewportName);
			const isVisible = (point) =>
				isPointVisible(driverView, gaze, toLocalPoint(triggerPose, point));
			expect.soft(featurePoints.some(isVisible), label).toBe(true);
			expect.soft(marker, `${label}: the feature is not hidden`).not.toBeNull();
			if (!marker) continue;

			// At the top of the glass only the dot is on the point, and a whole ring is lower on the line.
			if (cue.partId === "mirrorTopL" && !cue.offsetM) {
				const { right } = await findColor("amber", viewportName);
				expect.soft(Math.abs(right - marker.right), label).toBeLessThan(DOT_RADIUS_PT);

				const ringPoint = new Vector3();
				createRingLocator(lesson.layout)(step, cue, triggerPose, ringPoint);
				const ringCue = { featurePoint: toWorldPoint(triggerPose, ringPoint) };
				await drawFrame({
					...frame,
					step: { ...step, cue: { ...cue, partPoint: null } },
					markerPoint: getGaugeMarkerPoint(driverView.mirrors[gaze], ringCue, viewpoint),
				});
				marker = await findColor("marker", viewportName);
				expect.soft((await findColor("amber", viewportName)).top, label).toBeGreaterThan(0);
			}

			// A line that missed the ring would shift the center of the highlight off the feature.
			const highlight = await findColor("amber", viewportName);
			// The edge of a mirror can cut off one side of the ring.
			const maxOffset = isMirror ? 0.06 : 0.015;
			expect.soft(Math.abs(highlight.xFraction - marker.xFraction), label).toBeLessThan(maxOffset);
			expect.soft(highlight.top, label).toBeLessThanOrEqual(marker.top);
			expect.soft(highlight.bottom, label).toBeGreaterThanOrEqual(marker.bottom);
		}
	}
});

test("closing a lesson deletes every GL object that it created", async ({ page }) => {
	const { openLesson, closeLesson, drawFrame } = await openScenePage(page);
	const { liveResourceCounts } = await getGlProbe(page);
	const lesson = createSampleLesson({
		obstacle: "traffic",
		night: true,
		rain: true,
		aid: "view360",
	});

	await openLesson(lesson);
	await drawFrame({
		windowSize: PORTRAIT,
		isGuided: true,
		step: lesson.plan.steps[0],
		state: { gear: "reverse" },
	});
	expect((await getGlProbe(page)).liveResourceCounts[0]).toBeGreaterThan(liveResourceCounts[0]);

	await closeLesson();
	expect((await getGlProbe(page)).liveResourceCounts).toEqual(liveResourceCounts);
});
