import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeRoutineStep } from "../../captions/routineText";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { StepNumber } from "./StepNumber";

/** One step in a line, with the user's own `note` on it. A turn also says where to look. */
export const RoutineStep = ({ layout, step, note }) => {
	const { t } = useTranslation();
	const { controls, gazeLabel, text } = describeRoutineStep(step, layout, {
		t,
		...useUnitFormat(),
	});

	return (
		<View accessible style={styles.texts}>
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
			{note ? <AppText variant="secondaryStrong">{note}</AppText> : null}
			<AppText variant="secondary" color={step.isTurn && !note ? "primaryText" : undefined}>
				{text}
			</AppText>
		</View>
	);
};

const styles = StyleSheet.create({
	texts: { flexGrow: 1, flexShrink: 1, gap: 3 },
	heading: { flexDirection: "row", alignItems: "center", gap: 8 },
	gaze: { flexDirection: "row", alignItems: "center", gap: 5 },
	label: { flexShrink: 1 },
});
