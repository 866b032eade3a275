import { useTranslation } from "react-i18next";
import { describeMirrorTilt } from "../captions/mirrorTiltText";
import { DEFAULT_CAR } from "../catalog/cars";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { EmptyState } from "../components/EmptyState";
import { PointRow } from "../components/findPoints/PointRow";
import { useCuePoints } from "../components/findPoints/useCuePoints";
import { InCarScreenLayout } from "../components/inCar/InCarScreenLayout";
import { InstructionList } from "../components/inCar/InstructionList";
import { Notice } from "../components/Notice";
import { RowGroup } from "../components/RowGroup";
import { Section } from "../components/Section";
import { useSpotLesson } from "../hooks/useSpotLesson";

const Preparation = ({ maneuver }) => {
	const { t } = useTranslation();
	const createRow = (name, icon) => ({
		icon,
		...t(`findPoints.preparation.${name}`, { returnObjects: true }),
	});
	const mirrorTilt = describeMirrorTilt(maneuver, t);
	const rows = [
		createRow("park", "car-outline"),
		createRow("tools", "bag-handle-outline"),
		mirrorTilt && { icon: "eye-outline", ...mirrorTilt },
	];

	return (
		<>
			<AppText>{t("findPoints.intro")}</AppText>
			<InstructionList title={t("findPoints.preparation.title")} rows={rows.filter(Boolean)} />
		</>
	);
};

/** The reference points of the spot in `route.params`, with those that the user has found in their car. */
export const FindPointsScreen = ({ navigation, route: { params: spot } }) => {
	const { t } = useTranslation();
	const lesson = useSpotLesson(spot);
	const points = useCuePoints(lesson);
	const foundCount = points.filter(({ photo }) => photo).length;
	const nextIndex = points.findIndex(({ photo }) => !photo);

	const openPoint = (pointIndex) => navigation.navigate("PointPlacement", { ...spot, pointIndex });

	return (
		<InCarScreenLayout
			title={t("findPoints.title")}
			maneuverId={spot.maneuverId}
			footer={
				nextIndex < 0 ? (
					<ActionButton
						label={t("inCar.activity.InCar.title")}
						onPress={() => navigation.navigate("InCar", spot)}
					/>
				) : (
					<ActionButton
						label={t(foundCount > 0 ? "findPoints.findNext" : "findPoints.findFirst")}
						onPress={() => openPoint(nextIndex)}
					/>
				)
			}
		>
			{points.length === 0 ? (
				<EmptyState icon="locate" {...t("findPoints.empty", { returnObjects: true })} />
			) : (
				<>
					{foundCount === 0 && lesson.car.id === DEFAULT_CAR.id && (
						<Notice tone="warning" message={t("findPoints.defaultCar")} />
					)}
					{foundCount === 0 && <Preparation maneuver={lesson.layout.maneuver} />}
					{nextIndex < 0 && <Notice tone="success" message={t("findPoints.completed")} />}
					<Section title={t("findPoints.progress", { number: foundCount, total: points.length })}>
						<RowGroup>
							{points.map((point, index) => (
								<PointRow key={index} point={point} onPress={() => openPoint(index)} />
							))}
						</RowGroup>
					</Section>
					<InstructionList
						title={t("findPoints.bumpers.title")}
						rows={[
							{ icon: "bulb-outline", ...t("findPoints.bumpers.light", { returnObjects: true }) },
						]}
					/>
					{foundCount > 0 && <Preparation maneuver={lesson.layout.maneuver} />}
				</>
			)}
		</InCarScreenLayout>
	);
};
