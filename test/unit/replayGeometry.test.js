import { getReplayGeometry } from "../../components/review/replayGeometry";
import { getTrackPose } from "../../components/review/trackPoses";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { holdThrottleFor, startAttempt } from "./support/attempts";
import { advanceFor, advanceUntil } from "./support/driving";

const findByActorType = (items, type) => items.find(({ actorType }) => actorType === type);

test("getTrackPose reproduces each road user within 15 cm from fewer than 200 points a minute", () => {
	const simulation = startAttempt("test", { obstacle: "traffic" });
	const { state } = simulation;
	const observations = [];
	simulation.input.gear = "reverse";
	while (state.timeS < 60) {
		advanceFor(simulation, 0.7);
		const nearActors = state.actors.filter(
			(actor) => actor.isActive && getHorizontalDistanceM(actor, state.pose) < 15,
		);
		observations.push(...nearActors.map((actor) => ({ ...actor, timeS: state.timeS })));
	}
	advanceFor(simulation, 0.1);
	const result = simulation.finish();
	const { roadUsers } = getReplayGeometry(result);
	const errorsM = observations.map((actor) =>
		getHorizontalDistanceM(
			actor,
			getTrackPose(findByActorType(roadUsers, actor.actorType).tracks, actor.timeS),
		),
	);

	expect(new Set(observations.map(({ actorType }) => actorType)).size).toBe(3);
	expect(Math.max(...errorsM)).toBeLessThan(0.15);
	expect(result.roadUserTracks.flatMap(({ path }) => path).length).toBeLessThan(200);
	expect(getTrackPose(findByActorType(roadUsers, "car").tracks, 1).isActive).toBe(false);
});

test("the replay of a contact from a standstill ends with the pedestrian in its region", () => {
	const simulation = startAttempt("test", { obstacle: "traffic" });
	const pedestrian = findByActorType(simulation.state.actors, "pedestrian");
	simulation.input.gear = "reverse";
	advanceUntil(simulation, () => pedestrian.y > simulation.state.pose.y);
	holdThrottleFor(simulation, "reverse", 0.1);
	const { poses, roadUsers, region, durationMs } = getReplayGeometry(simulation.finish());
	const endPose = getTrackPose(findByActorType(roadUsers, "pedestrian").tracks, poses.at(-1).timeS);

	expect(endPose.isActive).toBe(true);
	expect(getHorizontalDistanceM(endPose, pedestrian)).toBeLessThan(0.05);
	expect(endPose.x - region.minX).toBeGreaterThan(1);
	expect(durationMs).toBeGreaterThan(1000);
});
