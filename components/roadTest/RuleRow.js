import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { StatusBadge } from "../StatusBadge";

/** A title with an optional `badge` (StatusBadge's props), above texts that take the full width. */
export const RuleRow = ({ title, badge, text, detail }) => (
	<View accessible style={styles.row}>
		<View style={styles.heading}>
			<AppText variant="bodyStrong" style={styles.title}>
				{title}
			</AppText>
			{badge && <StatusBadge {...badge} />}
		</View>
		{text && <AppText>{text}</AppText>}
		{detail && <AppText variant="secondary">{detail}</AppText>}
	</View>
);

const styles = StyleSheet.create({
	row: { gap: 2 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
		rowGap: 2,
	},
	title: { flexShrink: 1, maxWidth: "100%" },
});
