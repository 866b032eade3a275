import { StyleSheet, View } from "react-native";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE, INSET_RADIUS } from "../../theme/driving";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { Icon } from "../Icon";
import { GestureButton } from "./GestureButton";
import { getFrameStyle } from "./layout/rectangles";

/** The border, badge and touch target above one of the views that DrivingScene draws. */
export const SceneInset = ({
	frame,
	label,
	badgeIcon,
	isBadgeAtBottom,
	isHighlighted,
	isOpaque,
	isBorderless,
	onPress,
	children,
}) => {
	const border = (
		<View
			style={[
				!isBorderless && styles.border,
				{ width: frame.width, height: frame.height },
				isOpaque && styles.opaque,
				isHighlighted && HIGHLIGHT_STYLE,
			]}
		>
			{children}
			{(isHighlighted || badgeIcon) && (
				<View
					style={[
						styles.badge,
						isBadgeAtBottom ? styles.bottomBadge : styles.topBadge,
						isHighlighted && styles.highlightedBadge,
					]}
				>
					<Icon
						name={isHighlighted ? "eye" : badgeIcon}
						size={13}
						color={isHighlighted ? "pageBackground" : "primaryText"}
					/>
				</View>
			)}
		</View>
	);

	return onPress ? (
		<GestureButton
			label={label}
			aria-current={isHighlighted}
			onPress={onPress}
			style={[getFrameStyle(frame), styles.touchTarget]}
		>
			{border}
		</GestureButton>
	) : (
		<View accessible role="img" aria-label={label} style={[getFrameStyle(frame), styles.image]}>
			{border}
		</View>
	);
};

const styles = StyleSheet.create({
	touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "flex-start" },
	image: { pointerEvents: "none" },
	border: {
		borderWidth: 2,
		borderRadius: INSET_RADIUS,
		borderColor: DRIVING_PALETTE.pageBackground,
		boxShadow: DRIVING_PALETTE.insetShadow,
	},
	opaque: { backgroundColor: DRIVING_PALETTE.overlayBackground },
	badge: {
		position: "absolute",
		left: -1,
		paddingHorizontal: 4,
		paddingVertical: 2,
		backgroundColor: DRIVING_PALETTE.pageBackground,
	},
	topBadge: { top: -1, borderTopLeftRadius: INSET_RADIUS - 3, borderBottomRightRadius: 8 },
	bottomBadge: { bottom: -1, borderBottomLeftRadius: INSET_RADIUS - 3, borderTopRightRadius: 8 },
	highlightedBadge: { backgroundColor: DRIVING_PALETTE.warningColor },
});
