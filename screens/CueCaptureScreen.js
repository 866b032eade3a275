import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CameraPermissionPrompt } from "../components/cues/CameraPermissionPrompt";
import { CueScreenLayout } from "../components/cues/CueScreenLayout";
import { Viewfinder } from "../components/cues/Viewfinder";
import { useRequiredSpeedCheck } from "../components/inCar/SpeedCheckProvider";
import { useSnackbar } from "../context/SnackbarContext";
import { useCameraPermission } from "../components/cues/useCameraPermission";
import { retakeCuePhoto, saveCuePhoto } from "../store/cuePhotoThunks";

const CueCamera = ({ navigation, subject, photoId, caption }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const showSnackbar = useSnackbar();
	const permission = useCameraPermission({ shouldRequest: true });

	const handleCapture = async (sourceUri) => {
		const isSaved = await dispatch(
			photoId
				? retakeCuePhoto({ ...subject, photoId, sourceUri })
				: saveCuePhoto({ ...subject, sourceUri }),
		);
		if (!isSaved) return;
		showSnackbar(t("cues.saved"));
		if (navigation.isFocused()) navigation.goBack();
	};

	if (permission.status === "granted")
		return <Viewfinder caption={caption} onCapture={handleCapture} />;
	return permission.status && <CameraPermissionPrompt permission={permission} />;
};

/** Takes a photo of `subject`, whose step has `caption`. With a `photoId`, it replaces that photo. */
export const CueCaptureScreen = ({ navigation, route }) => {
	// The camera's prompt waits for the location's, because Android shows only one at a time.
	const { isPromptAnswered } = useRequiredSpeedCheck();

	return (
		<CueScreenLayout subject={route.params.subject}>
			{isPromptAnswered && <CueCamera navigation={navigation} {...route.params} />}
		</CueScreenLayout>
	);
};
