import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useWindowClass } from "../../hooks/useWindowClass";
import { selectCuePhotos } from "../../store/selectors";
import { ITEM_GAP, PANEL_RADIUS } from "../../theme/metrics";
import { findNewestPhoto } from "../../utils/cuePhotos";
import { CueImage } from "../cues/CueImage";
import { PlanDiagram } from "../diagrams/PlanDiagram";
import { SpringPressable } from "../SpringPressable";
import { StepDiagram } from "./StepDiagram";

/** The diagram of `step` with the user's newest photo of it, or the whole plan without a step. */
export const StepPictures = ({ lesson, step }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isWide, isShort } = useWindowClass();
	const photo = useSelector(
		(state) => step && findNewestPhoto(selectCuePhotos(state), lesson, step),
	);

	return (
		<View style={[styles.pictures, isWide && !isShort && styles.stacked]}>
			{step ? (
				<StepDiagram layout={lesson.layout} step={step} style={styles.picture} />
			) : (
				<PlanDiagram isAnimated lesson={lesson} style={styles.picture} />
			)}
			{photo && (
				<SpringPressable
					aria-label={t("cues.openPhoto")}
					onPress={() => navigation.navigate("CuePhoto", { photoId: photo.id })}
					style={styles.picture}
				>
					<CueImage photo={photo} style={styles.picture} />
				</SpringPressable>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	pictures: { flexGrow: 1, minHeight: 120, flexDirection: "row", gap: ITEM_GAP },
	stacked: { flexDirection: "column" },
	picture: { flex: 1, borderRadius: PANEL_RADIUS },
});
