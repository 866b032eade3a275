import { StyleSheet } from "react-native";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE, OVERLAY_STYLE } from "../../theme/driving";
import { Icon } from "../Icon";
import { ControlText } from "./ControlText";
import { GestureButton } from "./GestureButton";

/** A button above the 3D image that shows `icon` or `text`; `label` defaults to `text`. */
export const OverlayButton = ({ icon, text, isPrimary, isHighlighted, style, ...buttonProps }) => (
	<GestureButton
		label={text}
		style={[OVERLAY_STYLE, isPrimary && styles.primary, isHighlighted && HIGHLIGHT_STYLE, style]}
		{...buttonProps}
	>
		{icon && <Icon name={icon} size={22} />}
		{text && (
			<ControlText variant="bodyStrong" style={styles.text}>
				{text}
			</ControlText>
		)}
	</GestureButton>
);

const styles = StyleSheet.create({
	text: { fontSize: 14, letterSpacing: -0.2 },
	primary: { backgroundColor: DRIVING_PALETTE.actionBackground },
});
