import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import { getCueTitle } from "../../captions/cuePhotoText";
import { usePalette } from "../../context/PaletteContext";
import { clamp } from "../../simulation/geometry/scalars";
import { getMarkPoint, getPhotoRectangle } from "../../utils/photoFrames";
import { Icon } from "../Icon";
import { MarkRing } from "./MarkRing";
import { useFileUri } from "./useFileUri";
import { useFrameSize } from "../../hooks/useFrameSize";

const getRingSizePt = (frameSize) => clamp(frameSize.height / 3, 24, 48);

/** A photo with its mark, if it has one. */
export const CueImage = ({ photo, resizeMode = "cover", style }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const uri = useFileUri(photo.fileUri);
	const [failedUri, setFailedUri] = useState();
	const [frameSize, handleLayout] = useFrameSize();
	const { mark } = photo;
	const hasFailed = uri === failedUri;
	const rectangle = mark && frameSize && getPhotoRectangle(frameSize, mark, resizeMode);
	const label = t(mark ? "cues.markedPhotoLabel" : "cues.photoLabel", {
		label: getCueTitle(t, photo),
	});

	return (
		<View
			accessible
			role="img"
			aria-label={hasFailed ? t("cues.missingFile") : label}
			onLayout={handleLayout}
			style={[styles.frame, { backgroundColor: palette.trackColor }, style]}
		>
			{hasFailed && <Icon name="image-outline" size={32} color="secondaryText" />}
			{uri && !hasFailed ? (
				<>
					<Image
						source={{ uri }}
						resizeMode={resizeMode}
						resizeMethod="resize"
						onError={() => setFailedUri(uri)}
						style={rectangle ? [styles.positioned, rectangle] : StyleSheet.absoluteFill}
					/>
					{rectangle && (
						<MarkRing point={getMarkPoint(rectangle, mark)} sizePt={getRingSizePt(frameSize)} />
					)}
				</>
			) : null}
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", borderRadius: 14, overflow: "hidden" },
	positioned: { position: "absolute" },
});
