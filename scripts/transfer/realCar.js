// A car with the catalog's dimensions, whose windows, mirrors and seat are not the assumed ones.
import { getViewpoint, projectToMirror } from "../../simulation/body";
import { toRadians } from "../../simulation/geometry/angles";
import { addScaled, getGroundCrossing, subtractPoints } from "../../simulation/geometry/vectors";
import { createSightLine, getGroundPoint } from "../../simulation/referencePoints/sightLines";
import { createSights } from "../../simulation/routines/space";
import { getGear } from "../../simulation/vehicle";

/** The limits of uniform deviations. They are assumptions, not measurements of cars. */
const DEVIATION_LIMITS = {
	beltZM: 0.06,
	cowlXM: 0.15,
	bPillarXM: 0.08,
	rearDoorXM: 0.1,
	handleXM: 0.08,
	handleZM: 0.03,
	mirrorXM: 0.08,
	mirrorYM: 0.02,
	mirrorZM: 0.03,
	mirrorTiltRad: toRadians(2),
	eyeXM: 0.1,
	eyeYM: 0.03,
	eyeZM: 0.05,
};

export const drawDeviations = (random) =>
	Object.fromEntries(
		Object.entries(DEVIATION_LIMITS).map(([name, limit]) => [name, random.getError(limit)]),
	);

const hasSameWords = (line, otherLine) =>
	["partId", "offsetM"].every((name) => line[name] === otherLine[name]);

/**
 * Returns the sight line that the words for `taughtLine` mean in the real car's `sight`. Where that car
 * does not show the part, the driver looks the way that they saw in the simulator, with nothing to mark it.
 */
const interpretWords = ({ view, getSightLines }, taughtLine) => {
	const { partId, offsetM, gaze, origin, point, onlyCueType } = taughtLine;
	const namedLine = getSightLines([gaze]).find((line) => hasSameWords(line, taughtLine));
	if (namedLine && (!taughtLine.groundPoint || getGroundPoint(view, namedLine))) return namedLine;

	const realPoint = addScaled(getViewpoint(view, gaze), subtractPoints(point, origin), 1);
	const line = {
		...createSightLine(view, { id: partId, gaze, point: realPoint }),
		offsetM,
		onlyCueType,
	};
	if (taughtLine.groundPoint)
		line.groundPoint = getGroundPoint(view, line) ?? taughtLine.groundPoint;
	return line;
};

/** Returns the sight line that the words for `taughtLine` mean when they measure from the own `mark`. */
const offsetMark = (view, mark, taughtLine) => {
	const offsetM = taughtLine.offsetM - mark.offsetM;
	if (offsetM === 0) return mark;
	const mirror = view.mirrors[mark.gaze];
	const part = {
		id: mark.partId,
		gaze: mark.gaze,
		point: projectToMirror(mirror, mark.point).glassPoint,
		inward: mirror.up,
	};
	const line = createSightLine(view, part, -offsetM);
	return {
		...line,
		offsetM: taughtLine.offsetM,
		onlyCueType: mark.onlyCueType,
		partErrorRad: mark.partErrorRad,
		offsetErrorRad: Math.hypot(mark.offsetErrorRad, line.offsetErrorRad),
		groundPoint: getGroundCrossing(line.origin, line.point),
	};
};

/** Returns what the driver of the Solution `demo` sees in each gear in a car with `deviations`. */
export const createRealSights = ({ space: { layout, vehicle } }, deviations) =>
	createSights({ ...layout, vehicle: { ...vehicle, deviations } });

/**
 * Returns the `adaptRoutine` of simulateLearner for a car with `realSights`. The driver follows the
 * taught words, except where `marks` has a `{ ruleId, sightLine }` of their own.
 */
export const createRealCarAdapter = (
	{ space: demoSpace, fit, routine },
	realSights,
	marks = [],
) => {
	const adaptLine = (line) => {
		const mark =
			line.onlyCueType === "edge" &&
			marks.find(
				({ sightLine }) => sightLine.partId === line.partId && sightLine.offsetM <= line.offsetM,
			);
		return mark
			? offsetMark(realSights.reverse.view, mark.sightLine, line)
			: interpretWords(realSights.reverse, line);
	};
	// A template looks up its other mirror cues among these lines.
	const getSightLines = (gazes) => demoSpace.sights.reverse.getSightLines(gazes).map(adaptLine);
	const sights = { ...realSights, reverse: { ...realSights.reverse, getSightLines } };

	const adaptCue = (ruleId, cue) => ({
		...cue,
		sightLine:
			marks.find((mark) => mark.ruleId === ruleId)?.sightLine ??
			interpretWords(realSights[getGear(routine.rules[ruleId].direction)], cue.sightLine),
	});
	const cues = Object.fromEntries(
		Object.entries(fit.cues).map(([ruleId, cue]) => [
			ruleId,
			cue?.sightLine ? adaptCue(ruleId, cue) : cue,
		]),
	);
	return ({ space }) => ({ space: { ...space, sights }, cues });
};
