import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../../hooks/useWindowClass";
import { CueImage } from "../cues/CueImage";
import { DisclosureIcon } from "../DisclosureIcon";
import { IconTile } from "../IconTile";
import { ListRow } from "../ListRow";
import { SpringPressable } from "../SpringPressable";
import { StatusBadge } from "../StatusBadge";

const THUMBNAIL_SIZE = 56;
const STATUS_BADGES = {
	found: { tone: "success", icon: "checkmark-circle" },
	otherCar: { tone: "warning" },
};

/** One result of useCuePoints. */
export const PointRow = ({ point: { step, photo, status }, onPress }) => {
	const { t } = useTranslation();
	const { isNarrow } = useWindowClass();
	const title = t(`lesson.stepTitle.${step.textKey}`);
	const description = `${t("cues.step", { number: step.index + 1 })} · ${t(`lesson.gaze.${step.gaze}`)}`;
	const statusLabel = t(`findPoints.status.${status}`);
	const thumbnail = photo ? (
		<CueImage photo={photo} style={styles.thumbnail} />
	) : (
		<IconTile icon="locate" tone="warning" size={THUMBNAIL_SIZE} />
	);

	return (
		<SpringPressable
			aria-label={[title, description, statusLabel].join(", ")}
			onPress={onPress}
			style={styles.row}
		>
			{!isNarrow && thumbnail}
			<View style={styles.texts}>
				<ListRow title={title} description={description} />
				{status in STATUS_BADGES && (
					<View style={styles.badge}>
						<StatusBadge label={statusLabel} {...STATUS_BADGES[status]} />
					</View>
				)}
			</View>
			<DisclosureIcon />
		</SpringPressable>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
	texts: { flex: 1, gap: 2 },
	badge: { alignSelf: "flex-start", maxWidth: "100%" },
});
