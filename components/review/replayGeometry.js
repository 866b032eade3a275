import { toRadians } from "../../simulation/geometry/angles";
import { sampleSegments } from "../../simulation/kinematics";
import { getTurnNumber } from "../../simulation/scoring/turnTimings";
import { getVehicleBox } from "../../simulation/vehicle";
import { interpolatePose } from "../diagrams/poses";
import { getPathRegion } from "../../simulation/layout/regions";

const POSE_SPACING_M = 0.05;
const IDEAL_SPACING_M = 0.15;
/** Bounds the drawing work for a very long attempt. */
const MAX_INTERVAL_COUNT = 1500;
const MAX_CONTACT_MARK_COUNT = 20;
const REPLAY_SPEED_MPS = 1.8;
const MAX_DURATION_MS = 20_000;

export const toPose = ({ x, y, headingDeg }) => ({ x, y, headingRad: toRadians(headingDeg) });

/** Returns poses at equal distances along `poses`, so the replay leaves out the waiting. */
const resampleByDistance = (poses) => {
	const stationsM = [0];
	poses.slice(1).forEach(({ x, y }, index) => {
		stationsM.push(stationsM[index] + Math.hypot(x - poses[index].x, y - poses[index].y));
	});
	const lengthM = stationsM.at(-1);
	const intervalCount = Math.min(MAX_INTERVAL_COUNT, Math.ceil(lengthM / POSE_SPACING_M));
	let index = 0;
	const samples = Array.from({ length: intervalCount }, (_, sampleIndex) => {
		const stationM = (lengthM * sampleIndex) / intervalCount;
		while (stationsM[index + 1] <= stationM) index++;
		const fraction = (stationM - stationsM[index]) / (stationsM[index + 1] - stationsM[index]);
		return interpolatePose(poses, index + fraction);
	});
	return { poses: [...samples, poses.at(-1)], lengthM };
};

/** Returns what the replay of `attempt` draws. The paths follow the center of the car. */
export const getReplayGeometry = ({ layout, plan, path, turnTimings, contacts }) => {
	const { vehicle } = layout;
	const getCenter = (pose) => getVehicleBox(vehicle, pose);
	const { poses, lengthM } = resampleByDistance(path.map(toPose));
	const { startPose, segments } = plan;
	const idealPoses = sampleSegments(startPose, segments, vehicle.wheelbaseM, IDEAL_SPACING_M);

	return {
		poses,
		durationMs: Math.min(MAX_DURATION_MS, (1000 * lengthM) / REPLAY_SPEED_MPS),
		region: getPathRegion(layout, [...poses, ...idealPoses]),
		drivenPoints: poses.map(getCenter),
		idealPoints: idealPoses.map(getCenter),
		idealEndPose: idealPoses.at(-1),
		turnMarks: turnTimings.flatMap(({ stepIndex, pathIndex }) =>
			pathIndex === null
				? []
				: { label: `${getTurnNumber(plan, stepIndex)}`, point: getCenter(toPose(path[pathIndex])) },
		),
		contactPoints: contacts.slice(0, MAX_CONTACT_MARK_COUNT),
	};
};
