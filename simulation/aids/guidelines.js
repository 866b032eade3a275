import { toWorldPoint } from "../geometry/frames";
import { advancePose } from "../kinematics";

const POINT_SPACING_M = 0.125;
const MARKS = [0.5, 1, 2, 3].map((distanceM) => ({
	distanceM,
	pointIndex: distanceM / POINT_SPACING_M,
}));
const POINT_COUNT = MARKS.at(-1).pointIndex + 1;
const ORIGIN_POSE = { x: 0, y: 0, headingRad: 0 };

const pose = { ...ORIGIN_POSE };
const corner = { x: 0, y: 0 };

const createPoints = () => Array.from({ length: POINT_COUNT }, () => ({ x: 0, y: 0, z: 0 }));

/**
 * Returns the tracks of the rear corners over 3 m of reversing at `steerRad`, in the car frame.
 * With a previous result as `output`, it allocates nothing.
 */
export const getGuidelines = (vehicle, steerRad, output) => {
	const guidelines = output ?? { left: createPoints(), right: createPoints(), marks: MARKS };
	corner.x = -vehicle.rearOverhangM;
	for (let index = 0; index < POINT_COUNT; index++) {
		advancePose(ORIGIN_POSE, steerRad, -index * POINT_SPACING_M, vehicle.wheelbaseM, pose);
		corner.y = vehicle.widthM / 2;
		toWorldPoint(pose, corner, guidelines.left[index]);
		corner.y = -vehicle.widthM / 2;
		toWorldPoint(pose, corner, guidelines.right[index]);
	}
	return guidelines;
};
