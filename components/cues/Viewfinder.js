import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useServices } from "../../context/ServicesContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { GUTTER, PANEL_RADIUS } from "../../theme/metrics";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { Icon } from "../Icon";
import { SpringPressable } from "../SpringPressable";

const SHUTTER_SIZE = 76;

/** The camera preview and its shutter, which stays disabled until `onCapture(uri)` settles. */
export const Viewfinder = ({ caption, onCapture }) => {
	const { t } = useTranslation();
	const { Preview } = useServices().camera;
	const palette = usePalette();
	const showSnackbar = useSnackbar();
	const { isLandscapePhone } = useWindowClass();
	const previewRef = useRef(null);
	const [cameraStatus, setCameraStatus] = useState("starting");
	const [isCapturing, setIsCapturing] = useState(false);
	const canCapture = cameraStatus === "ready" && !isCapturing;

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
		<View style={[styles.container, isLandscapePhone && styles.row]}>
			<View style={[styles.frame, { backgroundColor: palette.trackColor }]}>
				<Preview
					ref={previewRef}
					onReady={handleReady}
					onError={handleError}
					style={StyleSheet.absoluteFill}
				/>
			</View>
			<View style={[styles.controls, isLandscapePhone && styles.sideControls]}>
				{caption ? (
					<AppText variant="bodyStrong" maxFontSizeMultiplier={1.2} style={styles.text}>
						{caption}
					</AppText>
				) : null}
				<AppText variant="secondary" maxFontSizeMultiplier={1.2} style={styles.text}>
					{t("cues.captureHint")}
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
		</View>
	);
};

const styles = StyleSheet.create({
	container: { flexGrow: 1, gap: GUTTER },
	row: { flexDirection: "row" },
	frame: { flexGrow: 1, minHeight: 180, borderRadius: PANEL_RADIUS, overflow: "hidden" },
	controls: { alignItems: "center", justifyContent: "center", gap: 6 },
	sideControls: { width: "40%" },
	text: { textAlign: "center" },
	shutter: {
		width: SHUTTER_SIZE,
		height: SHUTTER_SIZE,
		alignItems: "center",
		justifyContent: "center",
		marginTop: 8,
		borderRadius: SHUTTER_SIZE / 2,
	},
});
