import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../components/IconButton";
import { ScreenLayout } from "../components/ScreenLayout";
import { createBoard } from "../components/toyCar/createBoard";
import { ToyCarBoard } from "../components/toyCar/ToyCarBoard";
import { ToyCarControls } from "../components/toyCar/ToyCarControls";
import { ToyCarHint } from "../components/toyCar/ToyCarHint";
import { ToyCarLegend } from "../components/toyCar/ToyCarLegend";
import { usePalette } from "../context/PaletteContext";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useLesson } from "../hooks/useLesson";
import { GUTTER, ITEM_GAP } from "../theme/metrics";

const SIDE_PANEL_WIDTH = 310;

export const ToyCarScreen = ({ route }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const { width, height } = useWindowDimensions();
	const lesson = useLesson(useBasicScenario(route.params));
	const board = useMemo(() => createBoard(lesson), [lesson]);

	const { toyCar } = board;
	const isPortrait = height >= width;

	return (
		<ScreenLayout
			isScrollable={false}
			title={t("names.toyCar")}
			subtitle={t("toyCar.subtitle")}
			action={<IconButton icon="refresh" label={t("toyCar.reset")} onPress={toyCar.reset} />}
		>
			<View style={[styles.fill, !isPortrait && styles.row]}>
				<ToyCarBoard {...board} isUpright={isPortrait} />
				<ScrollView
					alwaysBounceVertical={false}
					style={[
						styles.panel,
						isPortrait ? styles.bottomPanel : { width: SIDE_PANEL_WIDTH + insets.right },
						{ backgroundColor: palette.panelBackground },
					]}
					contentContainerStyle={[
						styles.panelContent,
						{ paddingRight: GUTTER + insets.right, paddingBottom: ITEM_GAP + insets.bottom },
					]}
				>
					<ToyCarHint toyCar={toyCar} />
					<ToyCarLegend />
					<ToyCarControls toyCar={toyCar} isUpright={isPortrait} />
				</ScrollView>
			</View>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	row: { flexDirection: "row" },
	panel: { flexGrow: 0, flexShrink: 0 },
	bottomPanel: { maxHeight: "50%" },
	panelContent: {
		flexGrow: 1,
		justifyContent: "center",
		gap: ITEM_GAP,
		paddingTop: 12,
		paddingLeft: GUTTER,
	},
});
