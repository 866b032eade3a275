import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../../hooks/useWindowClass";
import { BUTTON_RADIUS } from "../../theme/metrics";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

const ControlTile = ({ icon, label, disabled, isCompact, onPress }) => (
	<Panel
		aria-label={label}
		disabled={disabled}
		onPress={onPress}
		style={[styles.tile, isCompact ? styles.compactTile : styles.fill]}
	>
		<Icon name={icon} size={24} color={disabled ? "controlBorder" : "actionText"} />
		{!isCompact && (
			<AppText
				variant="secondaryStrong"
				color={disabled ? "secondaryText" : "primaryText"}
				maxFontSizeMultiplier={1.2}
			>
				{label}
			</AppText>
		)}
	</Panel>
);

/** The tap controls, which send the same commands as the voice. A short window gets one row. */
export const CardControls = ({ isFirst, isLast, status, onCommand, onPhoto, onDone }) => {
	const { t } = useTranslation();
	const { isShort } = useWindowClass();

	const mainButton = (
		<ActionButton
			label={isLast ? t("common.done") : t("common.next")}
			onPress={isLast ? onDone : () => onCommand("next")}
			style={[styles.mainButton, isShort && styles.inlineButton]}
		/>
	);

	return (
		<View style={styles.controls}>
			{status}
			<View style={styles.tileRow}>
				<ControlTile
					isCompact={isShort}
					icon="arrow-back"
					label={t("inCar.previous")}
					disabled={isFirst}
					onPress={() => onCommand("previous")}
				/>
				<ControlTile
					isCompact={isShort}
					icon="repeat"
					label={t("inCar.repeat")}
					onPress={() => onCommand("repeat")}
				/>
				<ControlTile
					isCompact={isShort}
					icon="camera-outline"
					label={t("inCar.photo")}
					disabled={isLast}
					onPress={onPhoto}
				/>
				{isShort && mainButton}
			</View>
			{!isShort && mainButton}
		</View>
	);
};

const styles = StyleSheet.create({
	controls: { gap: 8 },
	tileRow: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	fill: { flex: 1 },
	compactTile: { minWidth: 52 },
	tile: {
		minHeight: 58,
		alignItems: "center",
		justifyContent: "center",
		padding: 2,
		borderRadius: BUTTON_RADIUS,
	},
	mainButton: { minHeight: 62 },
	inlineButton: { flexGrow: 1 },
});
