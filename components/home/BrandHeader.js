import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import logoImage from "../../assets/icon.png";
import { AppText } from "../AppText";
import { StatusBadge } from "../StatusBadge";

export const APP_NAME = "ParkMentor";

/** The logo tile, the name and the tagline. `isCompact` puts a smaller logo beside the name. */
export const BrandHeader = ({ isCompact }) => {
	const { t } = useTranslation();

	return (
		<View style={styles.stack}>
			<View style={[styles.stack, isCompact && styles.row]}>
				<Image
					aria-hidden
					source={logoImage}
					style={isCompact ? styles.compactLogo : styles.logo}
				/>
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
	logo: { width: 96, height: 96, borderRadius: 26 },
	compactLogo: { width: 48, height: 48, borderRadius: 13 },
	row: { flexDirection: "row" },
});
