import { StyleSheet } from "react-native";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE, OVERLAY_STYLE } from "../../theme/driving";
import { Icon } from "../Icon";
import { ControlText } from "./ControlText";
import { GestureButton } from "./GestureButton";

/** A button above the 3D picture that shows `icon`, `text` or both; `label` defaults to `text`. */
export const OverlayButton = ({ icon, text, isPrimary, isHighlighted, style, ...buttonProps }) => (
	<GestureButton
		label={text}
		style={[styles.button, isPrimary && styles.primary, isHighlighted && HIGHLIGHT_STYLE, style]}
		{...buttonProps}
	>
		{icon && <Icon name={icon} size={text ? 18 : 22} />}
		{text && <ControlText variant="bodyStrong">{text}</ControlText>}
	</GestureButton>
);

const styles = StyleSheet.create({
	button: { ...OVERLAY_STYLE, flexDirection: "row", gap: 6 },
	primary: { backgroundColor: DRIVING_PALETTE.actionBackground },
});
