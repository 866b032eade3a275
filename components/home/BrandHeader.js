import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { StatusBadge } from "../StatusBadge";

export const APP_NAME = "ParkMentor";

/** The logo tile, the name and the tagline. `isCompact` puts a smaller logo beside the name. */
export const BrandHeader = ({ isCompact }) => {
	const { t } = useTranslation();

	return (
		<View style={styles.stack}>
			<View style={[styles.stack, isCompact && styles.row]}>
				<IconTile icon="car" size={isCompact ? 48 : 96} />
				<AppText variant="title" role="heading" maxFontSizeMultiplier={1.3}>
					{APP_NAME}
				</AppText>
			</View>
			<StatusBadge label={t("disclaimer.tagline")} />
		</View>
	);
};

const styles = StyleSheet.create({
	stack: { flexShrink: 1, maxWidth: "100%", alignItems: "center", gap: 12 },
	row: { flexDirection: "row" },
});
