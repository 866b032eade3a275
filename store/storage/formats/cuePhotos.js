import * as v from "valibot";
import { SPOT_SIZES } from "../../../simulation/scenario";
import { Count, Timestamp } from "./fields";

const CuePhoto = v.object({
	id: v.string(),
	maneuverId: v.string(),
	spotSize: v.picklist(SPOT_SIZES),
	stepIndex: Count,
	textKey: v.string(),
	cueHash: v.string(),
	fileUri: v.string(),
	label: v.string(),
	createdAt: Timestamp,
});

export const CUE_PHOTO_FORMATS = {
	cuePhotos: { schema: v.object({ photos: v.array(CuePhoto) }), migrations: {} },
};
