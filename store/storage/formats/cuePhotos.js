import * as v from "valibot";
import { SPOT_SIZES } from "../../../simulation/scenario";
import { Count, ManeuverId, Timestamp } from "./fields";

/** The fields that the name of a photo file holds. */
export const CuePhotoFile = v.object({
	id: v.string(),
	maneuverId: ManeuverId,
	spotSize: v.picklist(SPOT_SIZES),
	customSpotId: v.optional(v.string()),
	stepIndex: Count,
	textKey: v.string(),
	cueHash: v.string(),
	// null for a photo of format 1, whose reference points the lessons no longer use.
	carHash: v.nullable(v.string()),
	fileUri: v.string(),
	createdAt: Timestamp,
});

const Fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** The reference point in the photo, from its top left corner, and the photo's width over its height. */
const Mark = v.object({
	xFraction: Fraction,
	yFraction: Fraction,
	aspectRatio: v.pipe(v.number(), v.gtValue(0)),
});

/** The fields that the user enters. A file beside the photo holds them. */
export const CueAnnotation = v.object({
	label: v.optional(v.string(), ""),
	note: v.optional(v.string(), ""),
	mark: v.nullish(Mark, null),
});

const CuePhoto = v.object({ ...CuePhotoFile.entries, ...CueAnnotation.entries });

const addCarHashes = ({ photos }) => ({
	photos: photos.map((photo) => ({ ...photo, carHash: null })),
});

export const CUE_PHOTO_FORMATS = {
	cuePhotos: { schema: v.object({ photos: v.array(CuePhoto) }), migrations: { 1: addCarHashes } },
	cueAnnotation: { schema: CueAnnotation, migrations: {} },
};
