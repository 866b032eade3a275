import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ROAD_TEST_ICON } from "../../theme/lessonIcons";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { SpringPressable } from "../SpringPressable";

const SHORTCUTS = [
	{ screenName: "RoadTests", labelKey: "home.roadTest", icon: ROAD_TEST_ICON },
	{ screenName: "MyCar", labelKey: "home.myCar", icon: "car-outline" },
	{ screenName: "InCarSetup", labelKey: "home.inCar", icon: "mic-outline" },
	{ screenName: "MyCues", labelKey: "home.myCues", icon: "images-outline" },
	{ screenName: "Progress", labelKey: "home.progress", icon: "stats-chart-outline" },
];

/** The labels at their default size fill a window of this width. */
const MIN_WINDOW_WIDTH = 320;
const MAX_FONT_SCALE = 1.3;

/** The entries of Home that are not lessons, in one row. */
export const ShortcutBar = ({ style }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { width, height } = useWindowDimensions();
	const widthRatio = Math.max(1, Math.min(width, height) / MIN_WINDOW_WIDTH);

	return (
		<View style={[styles.bar, style]}>
			{SHORTCUTS.map(({ screenName, labelKey, icon }) => (
				<SpringPressable
					key={screenName}
					aria-label={t(labelKey)}
					onPress={() => navigation.navigate(screenName)}
					style={styles.shortcut}
				>
					<IconTile icon={icon} size={36} />
					<AppText
						variant="secondaryStrong"
						numberOfLines={1}
						maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, widthRatio)}
						style={styles.label}
					>
						{t(labelKey)}
					</AppText>
				</SpringPressable>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	bar: { flexDirection: "row" },
	shortcut: { flex: 1, alignItems: "center", gap: 3 },
	// The longest label is as wide as its cell in the smallest window, so rounding would truncate it.
	label: { marginHorizontal: -3, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
});
