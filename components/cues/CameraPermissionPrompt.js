import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";

/** `permission` is the result of useCameraPermission. */
export const CameraPermissionPrompt = ({ permission }) => {
	const { t } = useTranslation();
	const { systemSettings } = useServices();
	const showSnackbar = useSnackbar();
	const isBlocked = permission.status === "blocked";

	const handleOpenSettings = async () => {
		if (!(await systemSettings.open())) showSnackbar(t("cues.permission.useSettings"), "error");
	};

	// The system shows no prompt for a blocked permission, so the retry needs its own feedback.
	const handleRetry = async () => {
		const status = await permission.requestPermission();
		if (status === "blocked") showSnackbar(t("cues.permission.useSettings"), "error");
	};

	return (
		<Panel role="alert" style={styles.panel}>
			<ListRow
				icon="camera-outline"
				tone="warning"
				title={t("cues.permission.title")}
				description={t("cues.permission.message")}
			/>
			<ButtonRow>
				<ActionButton
					variant={isBlocked ? "secondary" : "primary"}
					label={t("cues.permission.retry")}
					onPress={handleRetry}
				/>
				<ActionButton
					variant={isBlocked ? "primary" : "secondary"}
					label={t("cues.permission.openSettings")}
					onPress={handleOpenSettings}
				/>
			</ButtonRow>
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 14 },
});
