import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LANGUAGES } from "../../locales";
import { ITEM_GAP } from "../../theme/metrics";
import { getCueTitle } from "../../utils/cuePhotos";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { CueImage } from "./CueImage";

export const CuePhotoRow = memo(({ photo }) => {
	const { t, i18n } = useTranslation();
	const navigation = useNavigation();
	const title = getCueTitle(t, photo);
	const date = format(photo.createdAt, "PP", { locale: LANGUAGES[i18n.language].dateLocale });

	return (
		<Panel
			aria-label={`${title}, ${date}`}
			onPress={() => navigation.navigate("CuePhoto", { photoId: photo.id })}
			style={styles.row}
		>
			<CueImage photo={photo} style={styles.thumbnail} />
			<View style={styles.texts}>
				<ListRow title={title} description={date}>
					<Icon name="chevron-forward" color="secondaryText" />
				</ListRow>
			</View>
		</Panel>
	);
});
CuePhotoRow.displayName = "CuePhotoRow";

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, marginTop: ITEM_GAP, padding: 6 },
	thumbnail: { width: 96, height: 80 },
	texts: { flex: 1, paddingRight: 6 },
});
