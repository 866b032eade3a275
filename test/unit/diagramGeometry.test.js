import { getEntryPoses } from "../../components/diagrams/planPoses";
import { interpolatePose } from "../../components/diagrams/poses";
import {
	createProjection,
	projectPoint,
	unprojectPoint,
} from "../../components/diagrams/projection";
import { getPathRegion } from "../../simulation/layout/regions";
import { MANEUVERS } from "../../simulation";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { isParked } from "../../simulation/rules/passChecks";
import { getCornerCenters } from "../../simulation/vehicle";
import { createSampleLesson } from "./support/cases";

const REGION = { minX: 0, maxX: 10, minY: 0, maxY: 4 };
const SIZE = { width: 200, height: 200 };

test.each([
	{ isUpright: false, expectedPoint: { x: 200, y: 60 } },
	{ isUpright: true, expectedPoint: { x: 60, y: 0 } },
])("a projection with isUpright $isUpright is not mirrored", ({ isUpright, expectedPoint }) => {
	const projection = createProjection(REGION, SIZE, isUpright);

	expect(projectPoint(projection, { x: 10, y: 4 })).toEqual(expectedPoint);
	expect(unprojectPoint(projection, expectedPoint)).toEqual({ x: 10, y: 4 });
});

test("interpolatePose blends neighbors and clamps its index", () => {
	const poses = [
		{ x: 0, y: 0, headingRad: 0 },
		{ x: 2, y: 4, headingRad: 1, steerRad: 0.5, timeS: 6 },
	];

	expect(interpolatePose(poses, 0.5)).toEqual({
		x: 1,
		y: 2,
		headingRad: 0.5,
		steerRad: 0.25,
		timeS: 3,
	});
	expect(interpolatePose(poses, -3)).toMatchObject(poses[0]);
	expect(interpolatePose(poses, 7.5)).toEqual(poses[1]);
});

test.each(MANEUVERS)("the diagram of $id keeps the car in view and ends parked", ({ id }) => {
	const { layout, plan } = createSampleLesson({ maneuverId: id });
	const poses = getEntryPoses(plan, layout);
	const projection = createProjection(getPathRegion(layout, poses), SIZE);
	const coordinates = poses.flatMap((pose) =>
		getCornerCenters(layout.vehicle).flatMap((corner) =>
			Object.values(projectPoint(projection, toWorldPoint(pose, corner))),
		),
	);

	expect(Math.min(...coordinates)).toBeGreaterThan(0);
	expect(Math.max(...coordinates)).toBeLessThan(SIZE.width);
	expect(isParked(layout, poses.at(-1))).toBe(true);
});
