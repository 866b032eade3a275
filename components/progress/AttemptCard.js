import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { usePalette } from "../../context/PaletteContext";
import { useCarName } from "../../hooks/useCarName";
import { useDateText } from "../../hooks/useDateText";
import { useLessonNames } from "../../hooks/useLessonNames";
import { useResultText } from "./useResultText";
import { selectSavedCars } from "../../store/selectors";
import { LEVEL_ICONS, MY_SPOT_ICON } from "../../theme/lessonIcons";
import { ITEM_GAP } from "../../theme/metrics";
import { AppText } from "../AppText";
import { DisclosureIcon } from "../DisclosureIcon";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { StatusBadge } from "../StatusBadge";

export const AttemptCard = memo(function AttemptCard({ summary, onOpen }) {
	const { id, scenario, level, passed, isPractice } = summary;
	const { t } = useTranslation();
	const palette = usePalette();
	const { getVariantName, getLessonSummary } = useLessonNames();
	const { outcome, measures } = useResultText(summary);

	const title = getVariantName(scenario.maneuverId);
	const lessonSummary = getLessonSummary(scenario, level);
	// A summary of format version 1 lacks the name of a custom car.
	const savedCar = useSelector(selectSavedCars).find((car) => car.id === summary.carId);
	const carName = useCarName(summary.car.model ? summary.car : (savedCar ?? summary.car));
	const date = useDateText(summary.startedAt, "PPp");
	const badges = [
		passed
			? { label: outcome, tone: "success", icon: "checkmark-circle" }
			: { label: outcome, tone: "error", icon: "close-circle" },
		isPractice && { label: t("names.practice"), tone: "warning", icon: "repeat" },
		scenario.customSpot && { label: t("names.mySpot"), icon: MY_SPOT_ICON },
	].filter(Boolean);
	const badgeLabels = badges.map(({ label }) => label);

	return (
		<Panel
			aria-label={[title, lessonSummary, carName, ...badgeLabels, measures, date].join(", ")}
			onPress={() => onOpen(id)}
			style={styles.card}
		>
			<ListRow
				icon={LEVEL_ICONS[level]}
				title={title}
				description={`${lessonSummary}\n${carName}\n${date}`}
			>
				<DisclosureIcon />
			</ListRow>
			<View style={[styles.footer, { borderColor: palette.borderColor }]}>
				{badges.map((badge) => (
					<StatusBadge key={badge.label} {...badge} />
				))}
				<AppText variant="secondary">{measures}</AppText>
			</View>
		</Panel>
	);
});

const styles = StyleSheet.create({
	card: { gap: 8, marginBottom: ITEM_GAP, padding: 12, paddingBottom: 9 },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: 8,
		paddingTop: 8,
		borderTopWidth: 1,
	},
});
