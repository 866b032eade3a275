import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, MAX_COLUMN_WIDTH } from "../theme/metrics";

/** Returns the style of the centered column, clear of a notch on either side. */
export const useColumnStyle = () => {
	const insets = useSafeAreaInsets();
	const paddingHorizontal = GUTTER + Math.max(insets.left, insets.right);

	return [styles.column, { paddingHorizontal, maxWidth: MAX_COLUMN_WIDTH + 2 * paddingHorizontal }];
};

export const ContentColumn = ({ style, ...viewProps }) => (
	<View style={[useColumnStyle(), style]} {...viewProps} />
);

const styles = StyleSheet.create({
	column: { width: "100%", alignSelf: "center" },
});
