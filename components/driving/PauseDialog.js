import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { joinSentences } from "../../utils/text";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ButtonRow } from "../ButtonRow";
import { ConfirmPrompt } from "../ConfirmPrompt";
import { ModalPanel } from "../ModalPanel";
import { ControlsHelp, CuePulseHelp } from "./ControlsHelp";

/**
 * The pause menu, the help, a Guided failure and the two confirmations. They are pages of one modal, because
 * iOS cannot present a modal while another is being dismissed.
 */
export const PauseDialog = ({ dialog, hasProgress, onShowPage, onResume, onRestart }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();

	const renderButton = (name, icon, onPress, variant = "secondary") => (
		<ActionButton
			variant={variant}
			icon={icon}
			label={t(`driving.pause.${name}`)}
			onPress={() => onPress()}
		/>
	);

	const renderHelp = (topics) => (
		<>
			{topics}
			{renderButton("closeHelp", null, onResume, "primary")}
		</>
	);

	const renderConfirmation = (name, onConfirm) => (
		<ConfirmPrompt
			message={t("driving.pause.discardMessage")}
			confirmLabel={t(`driving.pause.${name}`)}
			cancelLabel={t("driving.pause.keepDriving")}
			onConfirm={onConfirm}
			onCancel={onResume}
		/>
	);

	const pages = {
		menu: (
			<>
				{renderButton("resume", "play", onResume, "primary")}
				<ButtonRow>
					{renderButton(
						"restart",
						"refresh",
						hasProgress ? () => onShowPage("restart") : onRestart,
					)}
					{renderButton("help", "help-circle-outline", () => onShowPage("help"))}
				</ButtonRow>
				{renderButton("leave", "exit-outline", navigation.goBack, "destructive")}
			</>
		),
		help: renderHelp(<ControlsHelp />),
		cuePulse: renderHelp(<CuePulseHelp />),
		failure: dialog.failure && (
			<>
				<AppText>
					{joinSentences(t(`coach.failure.${dialog.failure}`), t("coach.failure.question"))}
				</AppText>
				{renderButton("startAgain", "refresh", onRestart, "primary")}
				{renderButton("practice", "play", onResume)}
			</>
		),
		restart: renderConfirmation("restart", onRestart),
		leave: renderConfirmation("leave", () => navigation.dispatch(dialog.action)),
	};

	return (
		<ModalPanel title={t(`driving.pause.title.${dialog.page}`)} onClose={onResume}>
			{pages[dialog.page]}
		</ModalPanel>
	);
};
