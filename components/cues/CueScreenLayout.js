import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLessonNames } from "../../hooks/useLessonNames";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { ContentColumn } from "../ContentColumn";
import { SpeedGate } from "../inCar/SpeedGate";
import { ScreenLayout } from "../ScreenLayout";
import { useCueStepName } from "./useCueStepName";

/** A screen that one step's photo, or the viewfinder for it, fills. */
export const CueScreenLayout = ({ title, subject, action, children }) => {
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const insets = useSafeAreaInsets();
	const subtitle = `${useCueStepName(subject)} · ${getVariantName(subject.maneuverId)}`;

	return (
		<ScreenLayout
			title={title ?? t("cues.captureTitle")}
			subtitle={subtitle}
			action={action}
			isScrollable={false}
		>
			<SpeedGate>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					alwaysBounceVertical={false}
					contentContainerStyle={styles.scrollContent}
				>
					<ContentColumn
						style={[styles.column, { paddingBottom: Math.max(GUTTER, insets.bottom) }]}
					>
						{children}
					</ContentColumn>
				</ScrollView>
			</SpeedGate>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	scrollContent: { flexGrow: 1 },
	column: { flexGrow: 1, justifyContent: "center", gap: ITEM_GAP, paddingTop: GUTTER },
});
