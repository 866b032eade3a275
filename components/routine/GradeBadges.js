import { StyleSheet, View } from "react-native";
import { StatusBadge } from "../StatusBadge";

export const GradeBadges = ({ grades }) => (
	<View style={styles.row}>
		{grades.map((grade) => (
			<StatusBadge key={grade.label} {...grade} />
		))}
	</View>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
