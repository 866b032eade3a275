import * as v from "valibot";
import { SPOT_SIZES } from "../../../simulation/scenario";
import { Count, ManeuverId, Timestamp } from "./fields";

/** The fields that the name of a photo file holds. */
export const CuePhotoFile = v.object({
	id: v.string(),
	maneuverId: ManeuverId,
	spotSize: v.picklist(SPOT_SIZES),
	stepIndex: Count,
	textKey: v.string(),
	cueHash: v.string(),
	// null for a photo of format 1, whose reference points the lessons no longer use.
	carHash: v.nullable(v.string()),
	fileUri: v.string(),
	createdAt: Timestamp,
});

/** The fields that the user enters exist only in the record. */
const CuePhoto = v.object({ ...CuePhotoFile.entries, label: v.string() });

const addCarHashes = ({ photos }) => ({
	photos: photos.map((photo) => ({ ...photo, carHash: null })),
});

export const CUE_PHOTO_FORMATS = {
	cuePhotos: { schema: v.object({ photos: v.array(CuePhoto) }), migrations: { 1: addCarHashes } },
};
