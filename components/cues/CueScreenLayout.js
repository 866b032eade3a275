import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLessonNames } from "../../hooks/useLessonNames";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { ContentColumn } from "../ContentColumn";
import { ScreenLayout } from "../ScreenLayout";

/** A screen that one step's photo, or the viewfinder for it, fills. */
export const CueScreenLayout = ({ title, maneuverId, stepIndex, action, children }) => {
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const insets = useSafeAreaInsets();
	const subtitle = `${t("cues.step", { number: stepIndex + 1 })} · ${getVariantName(maneuverId)}`;

	return (
		<ScreenLayout title={title} subtitle={subtitle} action={action} isScrollable={false}>
			<ContentColumn style={[styles.column, { paddingBottom: Math.max(GUTTER, insets.bottom) }]}>
				{children}
			</ContentColumn>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	column: { flex: 1, gap: ITEM_GAP, paddingTop: GUTTER },
});
