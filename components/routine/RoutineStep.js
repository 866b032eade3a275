import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeRoutineStep } from "../../captions/routineText";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { StepNumber } from "./StepNumber";
import { TurnPicture } from "./TurnPicture";

/** One step in a line. A turn also has where to look and a picture. */
export const RoutineStep = ({ lesson, step }) => {
	const { t } = useTranslation();
	const format = { t, ...useUnitFormat() };
	const { isNarrow } = useWindowClass();
	const { controls, gazeLabel, text } = describeRoutineStep(step, lesson.layout, format);

	return (
		<View style={[styles.step, !isNarrow && styles.row]}>
			<View style={styles.texts}>
				<View style={styles.heading}>
					<StepNumber step={step} />
					<AppText variant="bodyStrong" style={styles.label}>
						{controls}
					</AppText>
				</View>
				{step.isTurn && (
					<View style={styles.gaze}>
						<Icon name="eye-outline" size={16} color="warningColor" />
						<AppText variant="secondaryStrong" color="warningColor" style={styles.label}>
							{gazeLabel}
						</AppText>
					</View>
				)}
				<AppText variant="secondary" color={step.isTurn ? "primaryText" : undefined}>
					{text}
				</AppText>
			</View>
			{step.isTurn && (
				<TurnPicture
					lesson={lesson}
					step={step}
					style={[styles.picture, !isNarrow && styles.thumbnail]}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	step: { gap: 12 },
	row: { flexDirection: "row", alignItems: "center" },
	texts: { flexGrow: 1, flexShrink: 1, gap: 3 },
	heading: { flexDirection: "row", alignItems: "center", gap: 8 },
	gaze: { flexDirection: "row", alignItems: "center", gap: 5 },
	label: { flexShrink: 1 },
	picture: { width: "100%", aspectRatio: 1.25, borderRadius: 14 },
	thumbnail: { width: "38%", maxWidth: 140 },
});
