import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getCueTitle } from "../../captions/cuePhotoText";
import { AppText } from "../AppText";
import { CueImage } from "../cues/CueImage";
import { MismatchBadge } from "../cues/MismatchBadge";
import { Panel } from "../Panel";

/** One of the user's photos on a card for `spot`, with its title and its `mismatch`, if any. */
export const StepPhoto = ({ photo, mismatch, isCameraView, spot, style }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const title = getCueTitle(t, photo, isCameraView);

	return (
		<Panel
			aria-label={t("cues.openPhoto")}
			accessibilityHint={mismatch ? `${title}, ${t(`cues.mismatch.${mismatch}`)}` : title}
			onPress={() => navigation.navigate("CuePhoto", { photoId: photo.id, spot })}
			style={[styles.panel, style]}
		>
			<CueImage photo={photo} style={styles.image} />
			<AppText
				variant="secondaryStrong"
				numberOfLines={mismatch ? 1 : 2}
				maxFontSizeMultiplier={1.1}
				style={styles.title}
			>
				{title}
			</AppText>
			<MismatchBadge mismatch={mismatch} />
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 4, padding: 5, boxShadow: "none" },
	image: { flexGrow: 1, minHeight: 24 },
	title: { paddingHorizontal: 3 },
});
