import { StyleSheet, View } from "react-native";
import { OVERLAY_RADIUS, OVERLAY_STYLE } from "../../theme/driving";
import { getFrameStyle } from "./layout/rectangles";

/** An equal basis keeps the items equal when one border is thicker. */
export const GROUP_ITEM_STYLE = {
	flexGrow: 1,
	flexBasis: "25%",
	alignItems: "center",
	justifyContent: "center",
	borderRadius: OVERLAY_RADIUS,
};

/** Items on one background, along the longer side of `frame`. */
export const ButtonGroup = ({ frame, children, ...viewProps }) => (
	<View {...viewProps} style={[getFrameStyle(frame), frame.width > frame.height && styles.row]}>
		<View style={[StyleSheet.absoluteFill, OVERLAY_STYLE]} />
		{children}
	</View>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
});
