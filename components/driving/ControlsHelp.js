import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { ListRow } from "../ListRow";

const TOUCH_TOPICS = [
	{ topic: "steer", icon: "sync" },
	{ topic: "drive", icon: "chevron-expand" },
	{ topic: "look", icon: "eye", tone: "warning" },
	{ topic: "checks", icon: "swap-horizontal", tone: "success" },
	{ topic: "finish", icon: "flag", tone: "success" },
];
const KEYBOARD_TOPIC = { topic: "keyboard", icon: "keypad" };

const CUE_PULSE_TOPICS = [
	{ topic: "grow", icon: "scan-outline", tone: "warning" },
	{ topic: "flash", icon: "flash", tone: "warning" },
];

const HelpTopics = ({ topics }) => {
	const { t } = useTranslation();

	return topics.map(({ topic, ...tileProps }) => (
		<ListRow
			key={topic}
			title={t(`driving.help.${topic}.title`)}
			description={t(`driving.help.${topic}.description`)}
			{...tileProps}
		/>
	));
};

export const ControlsHelp = () => {
	const { keyboard } = useServices();

	return <HelpTopics topics={keyboard ? [...TOUCH_TOPICS, KEYBOARD_TOPIC] : TOUCH_TOPICS} />;
};

export const CuePulseHelp = () => <HelpTopics topics={CUE_PULSE_TOPICS} />;
