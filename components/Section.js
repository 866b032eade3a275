import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../theme/metrics";
import { AppText } from "./AppText";

export const Section = ({ title, children }) => (
	<View style={styles.section}>
		<AppText variant="label" role="heading" aria-level={2}>
			{title}
		</AppText>
		{children}
	</View>
);

const styles = StyleSheet.create({
	section: { gap: ITEM_GAP },
});
