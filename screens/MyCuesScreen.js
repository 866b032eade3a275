import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { AppText } from "../components/AppText";
import { ColumnList } from "../components/ColumnList";
import { CameraPermissionPrompt } from "../components/cues/CameraPermissionPrompt";
import { CuePhotoRow } from "../components/cues/CuePhotoRow";
import { EmptyState } from "../components/EmptyState";
import { ScreenLayout } from "../components/ScreenLayout";
import { useCameraPermission } from "../components/cues/useCameraPermission";
import { useCueStepName } from "../components/cues/useCueStepName";
import { usePhotoRows } from "../components/cues/usePhotoRows";
import { useLessonNames } from "../hooks/useLessonNames";
import { selectCuePhotos } from "../store/selectors";
import { GUTTER } from "../theme/metrics";

const StepHeading = ({ photo, stepIndex, isFirstOfManeuver }) => {
	const { getVariantName } = useLessonNames();
	const stepName = useCueStepName({ ...photo, stepIndex });

	return (
		<View style={[styles.block, isFirstOfManeuver && styles.maneuverBlock]}>
			{isFirstOfManeuver && (
				<AppText variant="section" role="heading" aria-level={2}>
					{getVariantName(photo.maneuverId)}
				</AppText>
			)}
			<AppText variant="label" role="heading" aria-level={3}>
				{stepName}
			</AppText>
		</View>
	);
};

const renderRow = ({ item: row }) => (
	<>
		{row.isFirstOfStep && <StepHeading {...row} />}
		<CuePhotoRow photo={row.photo} mismatch={row.mismatch} isCameraView={row.isCameraView} />
	</>
);

const getRowKey = ({ photo }) => photo.id;

export const MyCuesScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const permission = useCameraPermission();
	const photos = useSelector(selectCuePhotos);
	const rows = usePhotoRows(photos);
	const isCameraRefused = permission.status === "denied" || permission.status === "blocked";

	return (
		<ScreenLayout
			title={t("home.myCues")}
			subtitle={photos.length > 0 ? t("cues.photoCount", { count: photos.length }) : undefined}
			isScrollable={false}
		>
			<ColumnList
				data={rows}
				keyExtractor={getRowKey}
				renderItem={renderRow}
				// Each mounted row holds a decoded photo.
				windowSize={3}
				ListHeaderComponent={
					isCameraRefused ? (
						<View style={styles.block}>
							<CameraPermissionPrompt permission={permission} />
						</View>
					) : null
				}
				ListEmptyComponent={
					<View style={styles.block}>
						<EmptyState
							icon="images-outline"
							title={t("cues.empty")}
							message={t("cues.emptyDetail")}
							actionLabel={t("cues.openInCar")}
							onAction={() => navigation.navigate("InCarSetup")}
						/>
					</View>
				}
			/>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	block: { marginTop: GUTTER },
	maneuverBlock: { gap: 8, marginTop: 22 },
});
