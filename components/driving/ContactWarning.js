import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSimulationEvent } from "./useSimulationEvent";
import { describeContact, describeContactExit } from "../../captions/contactText";
import { joinSentences } from "../../utils/text";
import { Notice } from "../Notice";

const MIN_WIDTH = 250;

/** Names what the car has touched and where, until it has backed off. In Guided, only the coach says what to do. */
export const ContactWarning = ({
	simulation,
	snapshot: { contact, status, instruction },
	frame,
}) => {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const getAdvice = () =>
		status === "ended" ? t("driving.contact.testEnded") : describeContactExit(t, contact);
	const message =
		contact && joinSentences(describeContact(t, contact), !instruction && getAdvice());

	useSimulationEvent(simulation, "contact", (event) =>
		haptics.playEffect(event.contact.isCollision ? "error" : "heavyImpact"),
	);

	useAnnouncement(message);

	if (!message) return null;
	return (
		<View style={[styles.overlay, { left: frame.x, top: frame.y, width: frame.width }]}>
			<Notice
				maxFontSizeMultiplier={1.3}
				tone={contact.isCollision ? "error" : "warning"}
				message={message}
				style={styles.notice}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	overlay: {
		position: "absolute",
		minWidth: MIN_WIDTH,
		alignItems: "center",
		pointerEvents: "none",
	},
	notice: { width: "100%", maxWidth: 420, paddingVertical: 8 },
});
