import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../../theme/metrics";
import { AppText } from "../AppText";
import { MenuTile } from "../MenuTile";
import { TileGrid } from "../TileGrid";

const WHEEL_ICONS = {
	fullLeft: "arrow-undo",
	straight: "arrow-up",
	fullRight: "arrow-redo",
	unwind: "sync",
};

/** Asks for the wheel position that follows the reference point of `step`. */
export const WheelQuestion = ({ step, onAnswer }) => {
	const { t } = useTranslation();
	// An unwind replaces the position that the wheel already has, which cannot be the answer.
	const wheels = ["fullLeft", "straight", "fullRight"].map((wheel) =>
		step.wheelTarget === "unwind" && wheel === step.wheel ? "unwind" : wheel,
	);

	return (
		<View role="group" aria-label={t("drill.question")} style={styles.question}>
			<AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
				{t("drill.question")}
			</AppText>
			<TileGrid columnCount={wheels.length}>
				{wheels.map((wheel) => (
					<MenuTile
						key={wheel}
						icon={WHEEL_ICONS[wheel]}
						label={t(`lesson.wheel.${wheel}`)}
						onPress={() => onAnswer(wheel)}
					/>
				))}
			</TileGrid>
		</View>
	);
};

const styles = StyleSheet.create({
	question: { gap: ITEM_GAP },
});
