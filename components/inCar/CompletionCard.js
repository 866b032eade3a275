import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { getCardTextStyles } from "../../theme/inCar";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { Panel } from "../Panel";

export const CompletionCard = ({ onRestart }) => {
	const { t } = useTranslation();
	const textStyles = getCardTextStyles(useWindowDimensions());

	return (
		<Panel style={styles.card}>
			<IconTile icon="checkmark-done" tone="success" />
			<AppText maxFontSizeMultiplier={1.3} style={textStyles.caption}>
				{t("inCar.completed")}
			</AppText>
			<ActionButton
				variant="secondary"
				icon="play-skip-back"
				label={t("inCar.restart")}
				onPress={onRestart}
			/>
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "center", gap: 14 },
});
