// Writes a cue as a clause that can follow "until". A line-up reads "<feature> <owner> <part>": each
// locale gives the feature as a subject, the owner as a genitive and the part as a whole predicate, so
// that no fragment has to agree with another in gender or case.
import { MIRROR_GAZES } from "../simulation/body";
import { roundToMultiple } from "../simulation/geometry/scalars";
import { OBSTACLE_TYPES } from "../simulation/layout/obstacleTypes";
import { findNearestMeasure } from "../simulation/referencePoints/measures";

/** In these steps the feature's car is alongside, whatever its role. */
const ALONGSIDE_TEXT_KEYS = ["pullAlongside", "reverseToTurn", "approachGap"];
const MAX_MEASURE_M = 1.3;
const STATED_GAP_INCREMENT_M = 0.5;

/** Returns the key for `id`, then the key for a wording that is the same on both sides. */
const getSidedKeys = (group, id) => [
	`lesson.${group}.${id}`,
	`lesson.${group}.${id.replace(/[LR]$/, "")}`,
];

/** Returns `distanceM` as an instructor would say it: in hands and doors, or else as a round figure. */
export const describeDistance = (distanceM, { t, formatDistance }) =>
	distanceM > MAX_MEASURE_M
		? formatDistance(roundToMultiple(distanceM, STATED_GAP_INCREMENT_M))
		: t(`lesson.measure.${findNearestMeasure(distanceM)}`);

export const describeAngle = (angleDeg) => `${roundToMultiple(angleDeg, 5)}°`;

const getOwnerKey = (cue, { textKey, gaze, leavesBay }, owner) => {
	const side = /[LR]$/.exec(gaze) ?? /[LR]$/.exec(cue.partId) ?? "";
	if (cue.obstacleType === "van" || OBSTACLE_TYPES[cue.obstacleType]?.isFixture)
		return cue.obstacleType;
	if (cue.obstacleType && (leavesBay || textKey === "enterBay")) return `beside${side}`;
	if (leavesBay && side) return owner.replace("-", "") + side;
	return cue.obstacleType && ALONGSIDE_TEXT_KEYS.includes(textKey) ? "beside" : owner;
};

const getRoadOptions = ({ siteType }) => ({ context: siteType === "lot" ? "aisle" : undefined });

const writeSubject = (cue, step, t) => {
	const [owner, featureName] = cue.featureId.split(".");
	const { shape } = OBSTACLE_TYPES[cue.obstacleType] ?? {};
	// A column that stands in for a car's corner is named as a whole, and a wall for a curb by its foot.
	if (shape === "column" ? featureName !== "innerEdge" : shape === "wall" && !featureName)
		return t(`lesson.subject.${cue.obstacleType}`, { context: owner });
	// Through a window a line is long, so the caption has to say which part of it.
	const isSeenThroughWindow = cue.cueType === "edge" && !MIRROR_GAZES.includes(step.gaze);
	if (!featureName && !isSeenThroughWindow)
		return t([`lesson.subject.${owner}`, "lesson.subject.line"], getRoadOptions(step));
	return t("lesson.subject.feature", {
		feature: t(getSidedKeys("feature", featureName ?? "nearestPart")),
		owner: t(`lesson.owner.${getOwnerKey(cue, step, owner)}`),
	});
};

const writeLineUp = (cue, step, format) => {
	const { t } = format;
	const subject = writeSubject(cue, step, t);
	return cue.offsetM
		? t("lesson.condition.offset", {
				subject,
				distance: describeDistance(cue.offsetM, format),
				edge: t(getSidedKeys("edge", cue.partId)),
			})
		: t("lesson.condition.lineUp", { subject, part: t(getSidedKeys("part", cue.partId)) });
};

/** Returns the name of what the gap `cue` keeps the car from. */
export const getTargetKey = ({ featureId, obstacleType }) =>
	obstacleType === "car" && ["front", "rear"].includes(featureId)
		? `${featureId}Car`
		: (obstacleType ?? "curb");

const writeGap = (cue, _, format) =>
	format.t(`lesson.condition.${cue.cueType}`, {
		distance: describeDistance(cue.gapM, format),
		gap: format.t(`lesson.gap.${getTargetKey(cue)}`),
	});

/** How the own light looks on a surface, by the measure of the gap. Any smaller gap gives a spot. */
const LIGHT_SHAPES = { shoeLength: "patch", armLength: "glow" };

/** In a door mirror the own flank hides most of the spot, so `context` selects other words in reverse. */
const writeLight = (cue, { gear }, { t }) =>
	t(`lesson.light.${LIGHT_SHAPES[findNearestMeasure(cue.gapM)] ?? "spot"}`, {
		context: gear,
		target: t(`lesson.light.target.${getTargetKey(cue)}`),
	});

const CONDITION_WRITERS = {
	landmark: writeLineUp,
	edge: writeLineUp,
	bearing: writeLineUp,
	guideline: (cue, step, { t }) =>
		t(`lesson.condition.guideline.${cue.timing}`, {
			subject: t([`lesson.subject.${cue.featureId}`, "lesson.subject.line"]),
			position: t(`lesson.barPosition.${cue.partId}`),
			bar: t(`lesson.bar.${cue.barIndex}`),
		}),
	gap: (cue, ...parameters) => (cue.isLit ? writeLight : writeGap)(cue, ...parameters),
	spacing: writeGap,
	pastSpot: ({ gapM }, _, { t }) =>
		t(gapM > 0 ? "lesson.condition.pastSpot" : "lesson.condition.levelWithSpot"),
	gapStart: ({ obstacleType }, _, { t }) =>
		t("lesson.condition.gapStart", { context: OBSTACLE_TYPES[obstacleType]?.shape }),
	midLane: (_, __, { t }) => t("lesson.condition.midLane"),
	angle: ({ angleDeg }, _, { t }) =>
		t("lesson.condition.angle", { angle: describeAngle(angleDeg) }),
	parallel: ({ featureId }, step, { t }) =>
		t(`lesson.condition.parallel.${featureId}`, getRoadOptions(step)),
	centered: (_, __, { t }) => t("lesson.condition.centered"),
	coach: (_, __, { t }) => t("lesson.condition.coach"),
};

/** `cue` is any cue of `step` but a "roll" or a "distance". */
export const describeCondition = (cue, step, format) =>
	CONDITION_WRITERS[cue.cueType](cue, step, format);
