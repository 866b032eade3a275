import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { PlacementDiagram } from "../components/findPoints/PlacementDiagram";
import { PlacementInstructions } from "../components/findPoints/PlacementInstructions";
import { useCuePoints } from "../components/findPoints/useCuePoints";
import { InCarScreenLayout } from "../components/inCar/InCarScreenLayout";
import { useSpotLesson } from "../hooks/useSpotLesson";
import { useWindowClass } from "../hooks/useWindowClass";
import { createPhotoSubject } from "../utils/cuePhotos";

/** Says where to put the object for the point `pointIndex` of Find my points. */
export const PointPlacementScreen = ({ navigation, route }) => {
	const { pointIndex, ...spot } = route.params;
	const { maneuverId } = spot;
	const { t } = useTranslation();
	const { isShort } = useWindowClass();
	const lesson = useSpotLesson(spot);
	const points = useCuePoints(lesson);
	const point = points[pointIndex];

	const openCamera = () =>
		navigation.navigate("CueCapture", {
			subject: createPhotoSubject(lesson, point.step),
			photoId: point.photo?.id,
			markReturnRoute: { name: "FindPoints", params: spot },
		});

	// In a short window, a sticky button would skip the instructions that are below the fold.
	const button = <ActionButton icon="camera" label={t("findPoints.seated")} onPress={openCamera} />;

	return (
		<InCarScreenLayout
			title={t("findPoints.pointCounter", { number: pointIndex + 1, total: points.length })}
			maneuverId={maneuverId}
			preview={<PlacementDiagram vehicle={lesson.layout.vehicle} placement={point} />}
			footer={!isShort && button}
		>
			<PlacementInstructions placement={point} />
			<AppText variant="secondary">{t("findPoints.measuringHint")}</AppText>
			{isShort && button}
		</InCarScreenLayout>
	);
};
