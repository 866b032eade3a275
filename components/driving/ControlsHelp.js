import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { ListRow } from "../ListRow";

const TOUCH_TOPICS = [
	{ topic: "steer", icon: "sync" },
	{ topic: "drive", icon: "chevron-expand" },
	{ topic: "look", icon: "eye", tone: "warning" },
	{ topic: "finish", icon: "flag", tone: "success" },
];
const KEYBOARD_TOPIC = { topic: "keyboard", icon: "keypad" };

export const ControlsHelp = () => {
	const { t } = useTranslation();
	const { keyboard } = useServices();
	const topics = keyboard ? [...TOUCH_TOPICS, KEYBOARD_TOPIC] : TOUCH_TOPICS;

	return topics.map(({ topic, ...tileProps }) => (
		<ListRow
			key={topic}
			title={t(`driving.help.${topic}.title`)}
			description={t(`driving.help.${topic}.description`)}
			{...tileProps}
		/>
	));
};
