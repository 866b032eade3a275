import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../hooks/useWindowClass";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

/** An icon tile, a title with an optional description, and `children` as the trailing element. */
export const ListRow = ({ icon, tone, title, titleColor, description, children }) => {
	const { isNarrow } = useWindowClass();
	const titleText = (
		<AppText variant="bodyStrong" color={titleColor}>
			{title}
		</AppText>
	);

	// Beside the trailing element, a long word of a large title would break.
	if (isNarrow && description) {
		return (
			<View>
				{titleText}
				<View style={styles.descriptionRow}>
					<AppText variant="secondary" style={styles.description}>
						{description}
					</AppText>
					{children}
				</View>
			</View>
		);
	}

	return (
		<View style={styles.row}>
			{icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
			<View style={styles.texts}>
				{titleText}
				{description ? <AppText variant="secondary">{description}</AppText> : null}
			</View>
			{children}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 12 },
	descriptionRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
	description: { flexGrow: 1, flexShrink: 1, flexBasis: "60%" },
	texts: { flex: 1, gap: 1 },
});
