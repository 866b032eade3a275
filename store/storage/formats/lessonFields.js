// The parts of a stored lesson that a review reads. The objects are loose, so other fields are kept.
import * as v from "valibot";
import { BODY_STYLES } from "../../../simulation/body";
import { FAMILIES } from "../../../simulation/maneuvers";
import { Count, ManeuverId, Scenario, Seat } from "./fields";

const createNumericObject = (numberKeys, otherEntries) =>
	v.looseObject({ ...v.entriesFromList(numberKeys, v.number()), ...otherEntries });

const POSE_KEYS = ["x", "y", "headingRad"];
const OUTLINE_KEYS = ["lengthM", "widthM", "cornerRadiusM"];

const Sign = v.picklist([1, -1]);
const BodyStyle = v.picklist(BODY_STYLES);
export const Pose = createNumericObject(POSE_KEYS);
const Box = createNumericObject([...POSE_KEYS, ...OUTLINE_KEYS]);

export const Layout = createNumericObject(["roadWidthM"], {
	scenario: Scenario,
	maneuver: v.looseObject({ id: ManeuverId, family: v.picklist(FAMILIES), goalRegion: v.string() }),
	seat: Seat,
	vehicle: createNumericObject(
		[...OUTLINE_KEYS, "wheelbaseM", "rearOverhangM", "frontOverhangM", "turningRadiusM"],
		{ bodyStyle: BodyStyle },
	),
	siteType: v.string(),
	roadSign: Sign,
	spot: Box,
	obstacles: v.array(
		v.looseObject({ ...Box.entries, obstacleType: v.string(), bodyStyle: v.nullish(BodyStyle) }),
	),
	curbs: v.pipe(
		v.array(createNumericObject(["y", "heightM"], { roadSign: Sign, isHigh: v.boolean() })),
		v.minLength(2),
	),
	markings: v.array(createNumericObject(["x1", "y1", "x2", "y2", "widthM"])),
	bounds: createNumericObject(["minX", "maxX"]),
	lane: createNumericObject(["minY", "maxY"]),
});

const Step = v.looseObject({
	index: Count,
	textKey: v.string(),
	gear: v.string(),
	gaze: v.string(),
	wheelTarget: v.string(),
	isTurn: v.boolean(),
	triggerPose: Pose,
	cue: v.looseObject({}),
	stopCues: v.array(v.looseObject({})),
});

export const Plan = v.looseObject({
	startPose: Pose,
	segments: v.array(createNumericObject(["distanceM", "steerRad"])),
	steps: v.array(Step),
});
