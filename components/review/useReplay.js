import { useMemo } from "react";
import { getReplayFraction, getReplayGeometry } from "./replayGeometry";
import { usePlayback } from "./usePlayback";

/** Returns the replay of `attempt`. `seekToMoment` pauses it on any `{ pathIndex, timeS? }`. */
export const useReplay = (attempt) => {
	const geometry = useMemo(() => getReplayGeometry(attempt), [attempt]);
	const playback = usePlayback(geometry.durationMs);

	const seekToMoment = ({ pathIndex, timeS = attempt.path[pathIndex].t }) =>
		playback.seekTo(getReplayFraction(geometry, timeS));

	return { geometry, playback, seekToMoment };
};
