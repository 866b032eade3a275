import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { use, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../context/PaletteContext";
import { HeaderHeightContext } from "../context/SnackbarContext";
import { AppText } from "./AppText";
import { ContentColumn } from "./ContentColumn";
import { IconButton } from "./IconButton";

/** `isRoot` gives the large title without a back button; `action` is the trailing element. */
export const ScreenHeader = ({ title, subtitle, isRoot = false, action }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const reportHeight = use(HeaderHeightContext);
	const [height, setHeight] = useState(0);

	useFocusEffect(useCallback(() => reportHeight(height), [reportHeight, height]));

	return (
		<View
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
			style={[
				styles.header,
				{
					paddingTop: insets.top,
					backgroundColor: palette.panelBackground,
					borderColor: palette.borderColor,
				},
			]}
		>
			<ContentColumn style={styles.row}>
				{!isRoot && (
					<IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
				)}
				<View style={styles.titles}>
					<AppText
						variant={isRoot ? "title" : "header"}
						role="heading"
						maxFontSizeMultiplier={1.25}
					>
						{title}
					</AppText>
					{subtitle ? (
						<AppText variant="secondary" maxFontSizeMultiplier={1.3}>
							{subtitle}
						</AppText>
					) : null}
				</View>
				{action}
			</ContentColumn>
		</View>
	);
};

const styles = StyleSheet.create({
	header: { borderBottomWidth: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	titles: { flex: 1 },
});
