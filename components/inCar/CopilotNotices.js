import { useTranslation } from "react-i18next";
import { Notice } from "../Notice";

const COMMAND_NOTICE_KEYS = {
	offline: "inCar.notice.commandsOffline",
	refused: "inCar.notice.commandsRefused",
	failed: "inCar.notice.commandsFailed",
};
const SPEECH_NOTICE_KEYS = { noVoice: "inCar.notice.noVoice", failed: "inCar.notice.speechFailed" };

/** One notice for each device of `copilot`, the result of useCopilot, that is not working. */
export const CopilotNotices = ({ copilot }) => {
	const { t } = useTranslation();

	return [
		COMMAND_NOTICE_KEYS[copilot.commandStatus],
		SPEECH_NOTICE_KEYS[copilot.speechOutcome],
		copilot.motionCheck.status === "unknown" && "inCar.notice.speedUnknown",
	]
		.filter(Boolean)
		.map((key) => <Notice key={key} message={t(key)} />);
};
