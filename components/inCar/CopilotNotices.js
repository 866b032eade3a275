import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { IconButton } from "../IconButton";
import { Notice } from "../Notice";

const COMMAND_NOTICE_KEYS = {
	offline: "inCar.notice.commandsOffline",
	refused: "inCar.notice.commandsRefused",
	failed: "inCar.notice.commandsFailed",
};
const SPEECH_NOTICE_KEYS = { noVoice: "inCar.notice.noVoice", failed: "inCar.notice.speechFailed" };

/**
 * One notice for each device of `copilot`, the result of useCopilot, that is not working. A closed
 * notice returns when its fault has ended and occurs again.
 */
export const CopilotNotices = ({ copilot }) => {
	const { t } = useTranslation();
	const [dismissedKeys, setDismissedKeys] = useState([]);
	const activeKeys = [
		COMMAND_NOTICE_KEYS[copilot.commandStatus],
		SPEECH_NOTICE_KEYS[copilot.speechOutcome],
		copilot.speedStatus === "unknown" && "inCar.notice.speedUnknown",
	].filter(Boolean);
	const activeDismissedKeys = dismissedKeys.filter((key) => activeKeys.includes(key));
	if (activeDismissedKeys.length < dismissedKeys.length) setDismissedKeys(activeDismissedKeys);

	return activeKeys
		.filter((key) => !dismissedKeys.includes(key))
		.map((key) => (
			<View key={key} style={styles.container}>
				<Notice message={t(key)} maxFontSizeMultiplier={1.3} style={styles.notice} />
				<IconButton
					icon="close"
					tone="action"
					label={t("common.close")}
					onPress={() => setDismissedKeys([...dismissedKeys, key])}
					style={styles.closeButton}
				/>
			</View>
		));
};

const styles = StyleSheet.create({
	container: { justifyContent: "center" },
	notice: { minHeight: MIN_TOUCH_SIZE + 8, paddingVertical: 7, paddingRight: MIN_TOUCH_SIZE + 2 },
	closeButton: { position: "absolute", right: 3 },
});
