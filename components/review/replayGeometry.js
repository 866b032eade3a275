import { toRadians } from "../../simulation/geometry/angles";
import { sampleSegments } from "../../simulation/kinematics";
import { getVehicleBox } from "../../simulation/vehicle";
import { getPathRegion } from "../../simulation/layout/regions";
import { interpolatePose } from "../diagrams/poses";
import { getReplayMarkers } from "./replayMarkers";
import { getTrackPose } from "./trackPoses";

const POSE_SPACING_M = 0.05;
const IDEAL_SPACING_M = 0.15;
/** Bounds the drawing work for a very long attempt. */
const MAX_INTERVAL_COUNT = 1500;
const REPLAY_SPEED_MPS = 1.8;
const MAX_DURATION_MS = 20_000;
/** In traffic a wait is replayed as if the car drove at this speed, for at most MAX_WAIT_S. */
const WAIT_SPEED_MPS = 0.6;
const MAX_WAIT_S = 10;
const ROAD_USER_MARGIN_M = 1.2;

export const toPose = ({ x, y, headingDeg }) => ({ x, y, headingRad: toRadians(headingDeg) });

const toTimedPose = (point) => ({ ...toPose(point), timeS: point.t });

/** The car's poses from the first gear change, which starts the traffic, to the last contact. */
const getCarPoses = ({ path, events, contacts }) => {
	const poses = path.map(toTimedPose);
	const [firstEvent] = events;
	if (firstEvent?.eventType === "gearChanged" && firstEvent.pathIndex === 0)
		poses[0].timeS = firstEvent.timeS;
	const timeS = contacts.at(-1)?.timeS;
	return timeS > poses.at(-1).timeS ? [...poses, { ...poses.at(-1), timeS }] : poses;
};

/** Returns `{ actorType, tracks }` for each road user that appeared. */
const getRoadUsers = (roadUserTracks) =>
	[...new Set(roadUserTracks.map(({ actorType }) => actorType))].map((actorType) => ({
		actorType,
		tracks: roadUserTracks
			.filter((track) => track.actorType === actorType)
			.map(({ path }) => path.map(toTimedPose)),
	}));

/** Returns `region` grown to show each road user at the time of a contact with them. */
const includeRoadUsers = (region, roadUsers, contacts) =>
	contacts.reduce((bounds, { target, timeS }) => {
		const roadUser = roadUsers.find(({ actorType }) => actorType === target);
		if (!roadUser) return bounds;
		const { x, y } = getTrackPose(roadUser.tracks, timeS);
		return {
			minX: Math.min(bounds.minX, x - ROAD_USER_MARGIN_M),
			maxX: Math.max(bounds.maxX, x + ROAD_USER_MARGIN_M),
			minY: Math.min(bounds.minY, y - ROAD_USER_MARGIN_M),
			maxY: Math.max(bounds.maxY, y + ROAD_USER_MARGIN_M),
		};
	}, region);

/** Returns poses at equal distances along `poses`. Waiting counts as driving at `waitSpeedMps`. */
const resampleByDistance = (poses, waitSpeedMps) => {
	const stationsM = [0];
	poses.slice(1).forEach(({ x, y, timeS }, index) => {
		const previous = poses[index];
		const waitM = waitSpeedMps * Math.min(MAX_WAIT_S, timeS - previous.timeS);
		stationsM.push(stationsM[index] + Math.max(waitM, Math.hypot(x - previous.x, y - previous.y)));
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
export const getReplayGeometry = (attempt) => {
	const { layout, plan, path, contacts } = attempt;
	const { vehicle } = layout;
	const getCenter = (pose) => getVehicleBox(vehicle, pose);
	const roadUsers = getRoadUsers(attempt.roadUserTracks);
	const waitSpeedMps = roadUsers.length > 0 ? WAIT_SPEED_MPS : 0;
	const { poses, lengthM } = resampleByDistance(getCarPoses(attempt), waitSpeedMps);
	const { startPose, segments } = plan;
	const idealPoses = sampleSegments(startPose, segments, vehicle.wheelbaseM, IDEAL_SPACING_M);

	return {
		poses,
		durationMs: Math.min(MAX_DURATION_MS, (1000 * lengthM) / REPLAY_SPEED_MPS),
		roadUsers,
		region: includeRoadUsers(getPathRegion(layout, [...poses, ...idealPoses]), roadUsers, contacts),
		drivenPoints: poses.map(getCenter),
		idealPoints: idealPoses.map(getCenter),
		idealEndPose: idealPoses.at(-1),
		markers: getReplayMarkers(attempt).map((marker) => ({
			point: getCenter(toPose(path[marker.pathIndex])),
			...marker,
		})),
	};
};

/** Returns the position of the replay, from 0 to 1, that shows the simulation time `timeS`. */
export const getReplayFraction = ({ poses }, timeS) => {
	const index = poses.findIndex((pose) => pose.timeS >= timeS);
	if (index <= 0) return index < 0 ? 1 : 0;
	const excess = (poses[index].timeS - timeS) / (poses[index].timeS - poses[index - 1].timeS);
	return (index - excess) / (poses.length - 1);
};
