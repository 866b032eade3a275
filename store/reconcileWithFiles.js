import { reconcileCuePhotos } from "./cuePhotoThunks";
import { recoverAttempts } from "./recoverAttempts";

/** Makes the attempt index and the photo records agree with the files. */
export const reconcileWithFiles = () => async (dispatch) => {
	await dispatch(recoverAttempts());
	await dispatch(reconcileCuePhotos());
};
