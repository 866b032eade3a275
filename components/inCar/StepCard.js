import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getCardTextStyles } from "../../theme/inCar";
import { ITEM_GAP } from "../../theme/metrics";
import { joinSentences } from "../../utils/text";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { Panel } from "../Panel";

/** One step in large type. `description` comes from useStepDescription. */
export const StepCard = ({ description }) => {
	const textStyles = getCardTextStyles(useWindowDimensions());
	const { gazeLabel, observation, preparation, caption, cameraHint, stopRule, nextAction } =
		description;
	const detailProps = { maxFontSizeMultiplier: 1.6, style: textStyles.detail };

	return (
		<Panel style={styles.card}>
			<View style={styles.gazeRow}>
				<IconTile icon="eye-outline" tone="warning" size={textStyles.detail.fontSize * 2} />
				<View style={styles.gaze}>
					<AppText color="warningColor" {...detailProps}>
						{gazeLabel}
					</AppText>
				</View>
			</View>
			<AppText color="secondaryText" {...detailProps}>
				{joinSentences(observation, preparation)}
			</AppText>
			<AppText maxFontSizeMultiplier={1.3} style={textStyles.caption}>
				{caption}
			</AppText>
			{cameraHint || stopRule ? (
				<AppText color="secondaryText" {...detailProps}>
					{joinSentences(cameraHint, stopRule)}
				</AppText>
			) : null}
			{nextAction ? (
				<AppText color="actionText" {...detailProps}>
					{nextAction}
				</AppText>
			) : null}
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "center", gap: ITEM_GAP },
	gazeRow: { flexDirection: "row", alignItems: "center", gap: ITEM_GAP },
	gaze: { flex: 1 },
});
