import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DRIVING_PALETTE, OVERLAY_STYLE } from "../../theme/driving";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { Icon } from "../Icon";
import { GestureButton } from "./GestureButton";
import { createRectangle, getFrameStyle, getRight } from "./layout/rectangles";

/** The touch target reaches into the gap around the mirror, which keeps it off the mirror's center. */
const OVERHANG = 6;
const BADGE_SIZE = 26;

export const MirrorTiltSwitch = ({ mirrorFrame, value, onChange }) => {
	const { t } = useTranslation();
	const frame = createRectangle(
		getRight(mirrorFrame) + OVERHANG - MIN_TOUCH_SIZE,
		mirrorFrame.y - OVERHANG,
		MIN_TOUCH_SIZE,
		MIN_TOUCH_SIZE,
	);

	return (
		<GestureButton
			role="switch"
			label={t("mySeat.mirrorTilt")}
			aria-checked={value}
			onPress={() => onChange(!value)}
			style={getFrameStyle(frame)}
		>
			<View style={[styles.badge, value && styles.checkedBadge]}>
				<Icon name="arrow-down" size={16} />
			</View>
		</GestureButton>
	);
};

const styles = StyleSheet.create({
	badge: {
		...OVERLAY_STYLE,
		width: BADGE_SIZE,
		height: BADGE_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	checkedBadge: {
		backgroundColor: DRIVING_PALETTE.actionBackground,
		borderColor: DRIVING_PALETTE.primaryText,
	},
});
