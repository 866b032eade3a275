import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../../hooks/useWindowClass";
import { ITEM_GAP } from "../../theme/metrics";
import { AppText } from "../AppText";
import { StepSeatView } from "../StepSeatView";

/** What to aim the camera at: the simulator's view of the reference point of `step`, beside `text`. */
export const ViewfinderGuide = ({ layout, step, text }) => {
	const { t } = useTranslation();
	const { isShort } = useWindowClass();

	return (
		<View collapsable={false} style={styles.row}>
			<StepSeatView layout={layout} step={step} style={isShort ? styles.smallView : styles.view} />
			<View style={styles.texts}>
				<AppText variant="bodyStrong" color="warningColor" maxFontSizeMultiplier={1.2}>
					{t(`lesson.gaze.${step.gaze}`)}
				</AppText>
				<AppText variant="secondaryStrong" maxFontSizeMultiplier={1.2}>
					{text}
				</AppText>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: ITEM_GAP },
	view: { width: 156, height: 117 },
	smallView: { width: 104, height: 84 },
	texts: { flex: 1 },
});
