import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CameraPermissionPrompt } from "../components/cues/CameraPermissionPrompt";
import { CueScreenLayout } from "../components/cues/CueScreenLayout";
import { useCameraPermission } from "../components/cues/useCameraPermission";
import { usePhotoStep } from "../components/cues/usePhotoStep";
import { Viewfinder } from "../components/cues/Viewfinder";
import { ViewfinderGuide } from "../components/cues/ViewfinderGuide";
import { useRequiredSpeedCheck } from "../components/inCar/SpeedCheckProvider";
import { useServices } from "../context/ServicesContext";
import { useSnackbar } from "../context/SnackbarContext";
import { retakeCuePhoto, saveCuePhoto } from "../store/cuePhotoThunks";

const CueCamera = ({ navigation, subject, photoId, markReturnRoute }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { ids } = useServices();
	const showSnackbar = useSnackbar();
	const permission = useCameraPermission({ shouldRequest: true });
	const { lesson, step, caption, placement } = usePhotoStep(subject);
	const showsObject = Boolean(markReturnRoute && placement);

	const handleCapture = async (sourceUri) => {
		const fields = { ...subject, sourceUri, photoId: photoId ?? ids.createId() };
		if (!(await dispatch(photoId ? retakeCuePhoto(fields) : saveCuePhoto(fields)))) return;
		if (!markReturnRoute) showSnackbar(t("cues.saved"));
		if (!navigation.isFocused()) return;
		if (markReturnRoute) {
			navigation.replace("CueMark", {
				photoId: fields.photoId,
				returnRoute: markReturnRoute,
				showsObject,
			});
		} else navigation.goBack();
	};

	if (permission.status !== "granted")
		return permission.status && <CameraPermissionPrompt permission={permission} />;

	// The caption is an instruction to drive, so it is only quoted.
	const text = showsObject
		? t(`findPoints.object.${placement.objectType}.aim`)
		: t("cues.quotedCaption", { caption });
	return (
		<Viewfinder
			guide={<ViewfinderGuide layout={lesson.layout} step={step} text={text} />}
			onCapture={handleCapture}
		/>
	);
};

/**
 * Takes a photo of `subject`. With a `photoId`, it replaces that photo. With a `markReturnRoute`, the
 * user goes on to mark the photo, and from there to that screen.
 */
export const CueCaptureScreen = ({ navigation, route }) => {
	// The camera's prompt waits for the location's, because Android shows only one at a time.
	const { isPromptAnswered } = useRequiredSpeedCheck();

	return (
		<CueScreenLayout subject={route.params.subject}>
			{isPromptAnswered && <CueCamera navigation={navigation} {...route.params} />}
		</CueScreenLayout>
	);
};
