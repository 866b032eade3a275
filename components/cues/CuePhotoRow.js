import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDateText } from "../../hooks/useDateText";
import { useWindowClass } from "../../hooks/useWindowClass";
import { ITEM_GAP } from "../../theme/metrics";
import { getCueTitle } from "../../captions/cuePhotoText";
import { DisclosureIcon } from "../DisclosureIcon";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { CueImage } from "./CueImage";
import { MismatchBadge } from "./MismatchBadge";

export const CuePhotoRow = memo(function CuePhotoRow({ photo, mismatch, isCameraView }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isNarrow } = useWindowClass();
	const title = getCueTitle(t, photo, isCameraView);
	const date = useDateText(photo.createdAt, "PP");
	const description = photo.note ? t("cues.note.quoted", { note: photo.note }) : date;

	return (
		<Panel
			aria-label={[title, description, mismatch && t(`cues.mismatch.${mismatch}`)]
				.filter(Boolean)
				.join(", ")}
			onPress={() => navigation.navigate("CuePhoto", { photoId: photo.id })}
			style={[styles.panel, !isNarrow && styles.row]}
		>
			<CueImage photo={photo} style={isNarrow ? styles.wideThumbnail : styles.thumbnail} />
			<View style={[styles.row, isNarrow ? styles.wideDetails : styles.details]}>
				<View style={styles.texts}>
					<ListRow title={title} description={description} />
					<MismatchBadge mismatch={mismatch} />
				</View>
				<DisclosureIcon />
			</View>
		</Panel>
	);
});

const styles = StyleSheet.create({
	panel: { gap: 12, marginTop: ITEM_GAP, padding: 6 },
	row: { flexDirection: "row", alignItems: "center" },
	thumbnail: { width: 96, height: 80 },
	wideThumbnail: { height: 140 },
	details: { flex: 1, gap: 6, paddingRight: 6 },
	wideDetails: { gap: 6, paddingHorizontal: 6 },
	texts: { flex: 1, gap: 4 },
});
