// A track is one appearance of a road user: { actorType, samples: [{ timeS, x, y, headingRad }] }.
// The road user moves at a constant velocity between two samples.
import { blendPoses, copyPose } from "../geometry/poses";
import { normalizeAngle } from "../geometry/angles";
import { getHorizontalDistanceM } from "../geometry/vectors";

const SAMPLE_INTERVAL_S = 0.24;
const POSITION_TOLERANCE_M = 0.005;
const HEADING_TOLERANCE_RAD = 0.02;

const blendedPose = {};

const isInterpolated = (first, middle, last) => {
	blendPoses(first, last, (middle.timeS - first.timeS) / (last.timeS - first.timeS), blendedPose);
	return (
		getHorizontalDistanceM(blendedPose, middle) < POSITION_TOLERANCE_M &&
		Math.abs(blendedPose.headingRad - middle.headingRad) < HEADING_TOLERANCE_RAD
	);
};

const appendSample = (samples, body, timeS) => {
	const sample = copyPose(body, { timeS });
	const previous = samples.at(-1) ?? sample;
	// A continuous heading can be interpolated like a coordinate.
	sample.headingRad = previous.headingRad + normalizeAngle(body.headingRad - previous.headingRad);
	if (samples.length > 1 && isInterpolated(samples.at(-2), previous, sample)) samples.pop();
	samples.push(sample);
};

/** Returns the recorder of the `tracks` of `bodies`, for the replay. */
export const createTrackRecorder = (bodies) => {
	const tracks = [];
	const openTracks = bodies.map(() => null);
	let sampleTimeS = -Infinity;

	const recordSample = (timeS) => {
		if (timeS === sampleTimeS) return;
		sampleTimeS = timeS;
		for (let index = 0; index < bodies.length; index++) {
			const body = bodies[index];
			if (!body.isActive) {
				openTracks[index] = null;
				continue;
			}
			if (!openTracks[index]) {
				openTracks[index] = { actorType: body.actorType, samples: [] };
				tracks.push(openTracks[index]);
			}
			appendSample(openTracks[index].samples, body, timeS);
		}
	};

	const recordSampleIfDue = (timeS) => {
		if (timeS - sampleTimeS >= SAMPLE_INTERVAL_S) recordSample(timeS);
	};

	recordSample(0);
	return { tracks, recordSample, recordSampleIfDue };
};
