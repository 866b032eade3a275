import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CameraPermissionPrompt } from "../components/cues/CameraPermissionPrompt";
import { CueScreenLayout } from "../components/cues/CueScreenLayout";
import { Viewfinder } from "../components/cues/Viewfinder";
import { useSnackbar } from "../context/SnackbarContext";
import { useCameraPermission } from "../components/cues/useCameraPermission";
import { retakeCuePhoto, saveCuePhoto } from "../store/cuePhotoThunks";

/** Retakes the photo `photoId`, or else adds one of `subject`, while showing the step's `caption`. */
export const CueCaptureScreen = ({ navigation, route }) => {
	const { subject, photoId, caption } = route.params;
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const showSnackbar = useSnackbar();
	const permission = useCameraPermission({ shouldRequest: true });
	const isGranted = permission.status === "granted";

	const handleCapture = async (sourceUri) => {
		const isSaved = await dispatch(
			photoId ? retakeCuePhoto({ photoId, sourceUri }) : saveCuePhoto({ ...subject, sourceUri }),
		);
		if (!isSaved) return;
		showSnackbar(t("cues.saved"));
		if (navigation.isFocused()) navigation.goBack();
	};

	return (
		<CueScreenLayout subject={subject}>
			{isGranted && <Viewfinder caption={caption} onCapture={handleCapture} />}
			{permission.status && !isGranted && <CameraPermissionPrompt permission={permission} />}
		</CueScreenLayout>
	);
};
