import { use, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../../../hooks/useWindowClass";
import { DIFFICULTY_STYLES } from "../../../theme/spotFit";
import { AppText } from "../../AppText";
import { StatusBadge } from "../../StatusBadge";
import { SpotDrawing } from "./SpotDrawing";
import { SpotFormContext } from "./SpotFormContext";

const FitBadges = ({ fit }) => {
	const { t } = useTranslation();
	if (!fit) return <StatusBadge tone="error" icon="close-circle" label={t("mySpot.tooSmall")} />;

	return (
		<>
			<StatusBadge
				{...DIFFICULTY_STYLES[fit.difficulty]}
				label={t(`mySpot.difficulty.${fit.difficulty}`)}
			/>
			<StatusBadge label={t("names.moveCount", { count: fit.moveCount })} />
		</>
	);
};

/** The live drawing of the form, and the short answer below it. */
export const SpotPreview = ({ scenario }) => {
	const { spotFields, assessment, isPending } = use(SpotFormContext);
	const { draftSpot, fields } = spotFields;
	const { t } = useTranslation();
	const { isLandscapePhone } = useWindowClass();
	// A keystroke shows in its field first, and the drawing follows in an interruptible render.
	const drawingProps = {
		customSpot: useDeferredValue(draftSpot),
		lengthMm: useDeferredValue(fields.lengthMm.lengthMm),
		widthMm: useDeferredValue(fields.widthMm.lengthMm),
		depthMm: useDeferredValue(fields.depthMm.lengthMm),
		aisleMm: useDeferredValue(fields.aisleMm.lengthMm),
	};
	const portraitStyle = draftSpot.aisleMm ? styles.bayDrawing : styles.gapDrawing;

	return (
		<View style={styles.preview}>
			<SpotDrawing
				scenario={scenario}
				{...drawingProps}
				style={isLandscapePhone ? styles.sideDrawing : portraitStyle}
			/>
			<View style={styles.answer}>
				{assessment && !isPending ? (
					<FitBadges fit={assessment.fit} />
				) : (
					<AppText variant="secondary">
						{t(isPending ? "mySpot.checking" : "mySpot.incomplete")}
					</AppText>
				)}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	preview: { gap: 6 },
	bayDrawing: { height: 180 },
	sideDrawing: { height: 220 },
	gapDrawing: { height: 130 },
	answer: { minHeight: 26, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
});
