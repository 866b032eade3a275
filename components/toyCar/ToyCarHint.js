import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { describeContact } from "../../captions/contactText";
import { Notice } from "../Notice";

const MIN_ROLLED_M = 1;
const MIN_TURNED_M = 8;
/** Room for two lines, so that a new message does not resize the board under a finger. */
const NOTICE_HEIGHT = 54;

const STAGE_TONES = { contact: "warning", reached: "success" };
const STAGE_HAPTICS = { contact: "lightImpact", reached: "mediumImpact" };

const getStage = ({ contact, isAtGoal, pose, rolledM, turnedM }) => {
	if (contact) return "contact";
	if (isAtGoal) return "reached";
	if (rolledM < MIN_ROLLED_M) return "push";
	if (turnedM >= MIN_TURNED_M) return "goal";
	return pose.steerRad === 0 ? "steer" : "observe";
};

/** Says what to try next, what the car has touched, or that it has reached its goal. */
export const ToyCarHint = ({ toyCar: { subscribe, getState } }) => {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const { fontScale } = useWindowDimensions();
	const stage = useSyncExternalStore(subscribe, () => getStage(getState()));
	const message = useSyncExternalStore(subscribe, () => {
		const state = getState();
		return state.contact ? describeContact(t, state.contact) : t(`toyCar.hint.${getStage(state)}`);
	});

	useEffect(() => {
		if (stage in STAGE_HAPTICS) haptics.playEffect(STAGE_HAPTICS[stage]);
	}, [haptics, stage]);

	useAnnouncement(message);

	return (
		<Notice
			tone={STAGE_TONES[stage]}
			message={message}
			style={[styles.notice, { minHeight: NOTICE_HEIGHT * fontScale }]}
		/>
	);
};

const styles = StyleSheet.create({
	notice: { paddingVertical: 6 },
});
