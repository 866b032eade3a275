import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { getFrameStyle } from "./layout/rectangles";
import { BUTTON_GAP } from "./layout/sharedFrames";
import { OverlayButton } from "./OverlayButton";

const BUTTONS = [
	{ wheel: "fullLeft", icon: "arrow-undo", wheelRad: MAX_WHEEL_RAD },
	{ wheel: "straight", icon: "arrow-up", wheelRad: 0 },
	{ wheel: "fullRight", icon: "arrow-redo", wheelRad: -MAX_WHEEL_RAD },
];

export const WheelButtons = ({ frame, highlightedWheel, onSelect }) => {
	const { t } = useTranslation();

	return (
		<View style={[getFrameStyle(frame), styles.row]}>
			{BUTTONS.map(({ wheel, icon, wheelRad }) => (
				<OverlayButton
					key={wheel}
					icon={icon}
					label={t(`driving.wheel.button.${wheel}`)}
					isHighlighted={wheel === highlightedWheel}
					onPress={() => onSelect(wheelRad)}
					style={styles.button}
				/>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: BUTTON_GAP },
	// An equal basis keeps the widths equal when one border is thicker.
	button: { flexGrow: 1, flexBasis: "25%" },
});
