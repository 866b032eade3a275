import { isPointVisible, MIRROR_GAZES } from "../../simulation/body";
import { getGroundPoint, getSightLines } from "../../simulation/referencePoints/sightLines";
import { createSampleView, SAMPLE_VEHICLES } from "./support/carBodies";

const NEARER_M = 0.04;

test.each(SAMPLE_VEHICLES)(
	"in a $lengthM m $bodyStyle, the road shows at each window's ground point and not just before it",
	(vehicle) => {
		const view = createSampleView(vehicle);
		const lines = getSightLines(view).filter(
			(line) => !MIRROR_GAZES.includes(line.gaze) && getGroundPoint(view, line),
		);
		const isBoundary = ({ gaze, groundPoint: { x, y }, directionX, directionY }) =>
			isPointVisible(view, gaze, { x, y, z: 0 }) &&
			!isPointVisible(view, gaze, {
				x: x - NEARER_M * directionX,
				y: y - NEARER_M * directionY,
				z: 0,
			});

		expect(lines.length).toBeGreaterThan(20);
		expect(lines.filter((line) => !isBoundary(line)).map(({ partId }) => partId)).toEqual([]);
	},
);
