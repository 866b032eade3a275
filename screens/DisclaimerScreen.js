import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ContentColumn } from "../components/ContentColumn";
import { DisclaimerContent } from "../components/DisclaimerContent";
import { BrandHeader } from "../components/home/BrandHeader";
import { useNextScenario } from "../components/home/useNextScenario";
import { Panel } from "../components/Panel";
import { useLessonPreload } from "../components/preload/useLessonPreload";
import { useWindowClass } from "../hooks/useWindowClass";
import { profileChanged } from "../store/profileSlice";
import { GUTTER } from "../theme/metrics";

export const DisclaimerScreen = () => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const insets = useSafeAreaInsets();
	const { isLandscapePhone, isShort } = useWindowClass();
	useLessonPreload({ scenario: useNextScenario(), isDemo: true });

	return (
		<View style={[styles.fill, { paddingTop: insets.top }]}>
			<ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
				<ContentColumn
					style={[styles.column, isShort && styles.shortColumn, isLandscapePhone && styles.row]}
				>
					<BrandHeader isCompact={isShort && !isLandscapePhone} />
					<Panel style={[styles.card, isLandscapePhone && styles.landscapeCard]}>
						<AppText variant="header" role="heading" aria-level={2}>
							{t("disclaimer.title")}
						</AppText>
						<DisclaimerContent />
						<ActionButton
							label={t("disclaimer.accept")}
							onPress={() => dispatch(profileChanged({ disclaimerAccepted: true }))}
						/>
					</Panel>
				</ContentColumn>
			</ScrollView>
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { flexGrow: 1, justifyContent: "center" },
	column: { alignItems: "center", justifyContent: "center", gap: 32, paddingVertical: GUTTER },
	shortColumn: { gap: GUTTER },
	row: { flexDirection: "row" },
	card: { width: "100%", maxWidth: 440, gap: GUTTER },
	landscapeCard: { width: "60%" },
});
