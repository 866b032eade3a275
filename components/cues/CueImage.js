import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useFileUri } from "./useFileUri";
import { getCueTitle } from "../../captions/cuePhotoText";
import { Icon } from "../Icon";

export const CueImage = ({ photo, resizeMode = "cover", style }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const uri = useFileUri(photo.fileUri);
	const [failedUri, setFailedUri] = useState();
	const hasFailed = uri === failedUri;

	return (
		<View
			accessible
			role="img"
			aria-label={
				hasFailed ? t("cues.missingFile") : t("cues.photoLabel", { label: getCueTitle(t, photo) })
			}
			style={[styles.frame, { backgroundColor: palette.trackColor }, style]}
		>
			{hasFailed && <Icon name="image-outline" size={32} color="secondaryText" />}
			{uri && !hasFailed ? (
				<Image
					source={{ uri }}
					resizeMode={resizeMode}
					resizeMethod="resize"
					onError={() => setFailedUri(uri)}
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", borderRadius: 14, overflow: "hidden" },
});
