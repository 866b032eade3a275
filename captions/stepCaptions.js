// Composes the words of a step. A landmark reads "<feature> <owner> <part>": each locale gives the
// feature as a subject, the owner as a genitive and the part as a whole predicate, so that no
// fragment has to agree with another in gender or case.
import { mirrorName } from "../simulation/maneuvers";
import { joinSentences } from "../utils/text";

/** In these steps the landmark's car is alongside, whatever its role. */
const ALONGSIDE_TEXT_KEYS = ["pullAlongside", "reverseToTurn", "approachGap", "enterBay"];
const NAMED_TARGET_ROLES = ["frontCar", "rearCar"];

/** Returns the key for `id`, then the key for a wording that is the same on both sides. */
const getSidedKeys = (group, id) => [
	`lesson.${group}.${id}`,
	`lesson.${group}.${id.replace(/[LR]$/, "")}`,
];

const getOwnerKey = ({ textKey }, layout, owner) => {
	const obstacle = layout.obstacles.find(({ role }) => role === owner);
	if (obstacle?.obstacleType === "van") return "van";
	return obstacle && ALONGSIDE_TEXT_KEYS.includes(textKey) ? "beside" : owner;
};

const getTargetKey = (obstacle) => {
	if (!obstacle) return "highCurb";
	const isNamed = obstacle.obstacleType === "car" && NAMED_TARGET_ROLES.includes(obstacle.role);
	return isNamed ? obstacle.role : obstacle.obstacleType;
};

const CONDITION_WRITERS = {
	landmark: (step, layout, { t }) => {
		const [owner, featureName] = step.cue.featureId.split(".");
		return t("lesson.condition.landmark", {
			feature: t(getSidedKeys("feature", featureName)),
			owner: t(`lesson.owner.${getOwnerKey(step, layout, owner)}`),
			part: t(getSidedKeys("part", step.cue.partId)),
		});
	},
	gap: ({ cue }, layout, { t, formatDistance }) => {
		const distance = formatDistance(cue.gapM);
		if (layout.curbs[cue.curbIndex]?.isHigh === false) {
			return t("lesson.condition.tireGap", { distance });
		}
		const target = t(`lesson.target.${getTargetKey(layout.obstacles[cue.obstacleIndex])}`);
		return t("lesson.condition.gap", { distance, target });
	},
	angle: ({ cue }, _, { t }) => t("lesson.condition.angle", { angle: `${cue.angleDeg}°` }),
	parallel: (_, { siteType }, { t }) => t(`lesson.condition.${siteType}`),
};

const writeCaption = (step, layout, format) => {
	const { t, formatDistance } = format;
	const { cue, gear, wheel, textKey } = step;
	if (cue.cueType === "distance") {
		return t(`lesson.caption.${gear}`, { distance: formatDistance(cue.distanceM) });
	}
	const statesAngle = cue.cueType === "landmark" && textKey === "swingIn";
	return t(statesAngle ? "lesson.caption.untilWithAngle" : "lesson.caption.until", {
		motion: t(`lesson.motion.${wheel === "unwind" ? wheel : gear}`),
		condition: CONDITION_WRITERS[cue.cueType](step, layout, format),
		angle: `${cue.angleDeg}°`,
	});
};

const getPreparationKey = ({ sideGapM, gear, wheel, changesGear, changesWheel }, { siteType }) => {
	if (sideGapM) return siteType;
	if (!changesWheel && wheel === "straight") return `${gear}Straight`;
	return changesGear ? gear : "sameGear";
};

const getNextActionKey = ({ isLast, wheel, wheelTarget }, { maneuver }) => {
	if (isLast) return maneuver.family === "pullOut" ? "driveOff" : "parked";
	return wheelTarget === wheel ? "stop" : "steer";
};

/** `format` is the result of createUnitFormat together with its `t`. */
export const describeStep = (step, layout, format) => {
	const { t, formatDistance, formatSpokenDistance } = format;
	const sides = {
		spotSide: t(`lesson.side.${layout.maneuver.side}`),
		trafficSide: t(`lesson.side.${mirrorName(layout.maneuver.side)}`),
	};
	const writePreparation = (formatSideGap) =>
		t(`lesson.preparation.${getPreparationKey(step, layout)}`, {
			wheelAction: t(`lesson.wheelAction.${step.wheel}`, sides),
			distance: step.sideGapM && formatSideGap(step.sideGapM),
		});
	const observation = step.observation && t(`lesson.observation.${step.observation}`, sides);
	const spokenPreparation = joinSentences(observation, writePreparation(formatSpokenDistance));
	const spokenFormat = { ...format, formatDistance: formatSpokenDistance };
	const spokenCaption = `${t(`lesson.look.${step.gaze}`)} ${writeCaption(step, layout, spokenFormat)}`;

	return {
		title: t(`lesson.stepTitle.${step.textKey}`),
		gazeLabel: t(`lesson.gaze.${step.gaze}`),
		observation,
		preparation: writePreparation(formatDistance),
		caption: writeCaption(step, layout, format),
		nextAction: t(`lesson.nextAction.${getNextActionKey(step, layout)}`, {
			wheelAction: t(`lesson.wheelAction.${step.wheelTarget}`, sides),
		}),
		explanation: t(`lesson.explanation.${step.textKey}`),
		spokenPreparation,
		spokenCaption,
		spokenText: `${spokenPreparation} ${spokenCaption}`,
	};
};
