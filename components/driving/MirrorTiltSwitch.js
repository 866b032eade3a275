import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DRIVING_PALETTE, OVERLAY_STYLE } from "../../theme/driving";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { Icon } from "../Icon";
import { GestureButton } from "./GestureButton";
import { createRectangle, getBottom, getFrameStyle, getRight } from "./layout/rectangles";

/** The touch target reaches into the gap around the mirror, which keeps it off the mirror's center. */
const OVERHANG = 6;
const BADGE_SIZE = 26;

/** Lies in the bottom outer corner of the mirror on `side`, away from every reference point. */
export const MirrorTiltSwitch = ({ frames, side, value, onChange }) => {
	const { t } = useTranslation();
	const mirrorFrame = side === "left" ? frames.mirrorL : frames.mirrorR;
	const frame = createRectangle(
		side === "left" ? mirrorFrame.x - OVERHANG : getRight(mirrorFrame) + OVERHANG - MIN_TOUCH_SIZE,
		getBottom(mirrorFrame) + OVERHANG - MIN_TOUCH_SIZE,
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
