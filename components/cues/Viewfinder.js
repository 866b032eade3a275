import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useServices } from "../../context/ServicesContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { ITEM_GAP } from "../../theme/metrics";
import { TEXT_STYLES } from "../../theme/typography";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { useSpeedCheck } from "../inCar/SpeedCheckProvider";
import { Notice } from "../Notice";
import { SpringPressable } from "../SpringPressable";
import { ImageLayout } from "./ImageLayout";

const SHUTTER_SIZE = 76;

/** The camera preview with a `guide`, and the shutter, which stays disabled until `onCapture(uri)` settles. */
export const Viewfinder = ({ guide, onCapture }) => {
	const { t } = useTranslation();
	const { Preview } = useServices().camera;
	const palette = usePalette();
	const showSnackbar = useSnackbar();
	const { isShort } = useWindowClass();
	const { isClear } = useSpeedCheck();
	const previewRef = useRef(null);
	const [cameraStatus, setCameraStatus] = useState("starting");
	const [isCapturing, setIsCapturing] = useState(false);
	const canCapture = isClear && cameraStatus === "ready" && !isCapturing;

	const handleReady = useCallback(() => setCameraStatus("ready"), []);
	const handleError = useCallback(() => setCameraStatus("failed"), []);

	const handleShutter = async () => {
		setIsCapturing(true);
		try {
			await onCapture(await previewRef.current.takePhoto());
		} catch {
			showSnackbar(t("cues.captureFailed"), "error");
		}
		setIsCapturing(false);
	};

	if (cameraStatus === "failed") {
		return (
			<EmptyState
				icon="camera-outline"
				tone="error"
				title={t("cues.cameraFailed")}
				message={t("cues.cameraFailedDetail")}
				actionLabel={t("common.retry")}
				onAction={() => setCameraStatus("starting")}
			/>
		);
	}

	return (
		<ImageLayout
			notice={
				<Notice
					tone="warning"
					message={t("cues.secureFirst")}
					maxFontSizeMultiplier={1.3}
					style={styles.notice}
				/>
			}
			image={
				<Preview
					ref={previewRef}
					onReady={handleReady}
					onError={handleError}
					style={StyleSheet.absoluteFill}
				/>
			}
		>
			{guide}
			<View style={[styles.controls, isShort && styles.row]}>
				<AppText variant="secondary" maxFontSizeMultiplier={1.2} style={[styles.text, styles.hint]}>
					{isClear ? t("cues.captureHint") : t("inCar.checking")}
				</AppText>
				<SpringPressable
					aria-label={t("cues.takePhoto")}
					disabled={!canCapture}
					onPress={handleShutter}
					style={[
						styles.shutter,
						{ backgroundColor: canCapture ? palette.actionBackground : palette.trackColor },
					]}
				>
					<Icon name="camera" size={32} color={canCapture ? "actionForeground" : "secondaryText"} />
				</SpringPressable>
			</View>
		</ImageLayout>
	);
};

const styles = StyleSheet.create({
	notice: { paddingVertical: 8 },
	controls: { alignItems: "center", gap: ITEM_GAP },
	row: { flexDirection: "row" },
	// Two lines, so that the preview keeps its size when the speed check ends.
	hint: { flexGrow: 1, flexShrink: 1, minHeight: 2 * TEXT_STYLES.secondary.lineHeight },
	text: { textAlign: "center" },
	shutter: {
		width: SHUTTER_SIZE,
		height: SHUTTER_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: SHUTTER_SIZE / 2,
	},
});
