import { StyleSheet, View } from "react-native";
import { StatusBadge } from "../StatusBadge";

export const VerdictBadges = ({ verdicts }) => (
	<View style={styles.row}>
		{verdicts.map((verdict) => (
			<StatusBadge key={verdict.label} {...verdict} />
		))}
	</View>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
