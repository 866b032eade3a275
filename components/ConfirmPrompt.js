import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { ButtonRow } from "./ButtonRow";

/** The message and the two buttons that ask before a destructive action. */
export const ConfirmPrompt = ({ message, confirmLabel, cancelLabel, onConfirm, onCancel }) => {
	const { t } = useTranslation();

	return (
		<>
			<AppText color="secondaryText">{message}</AppText>
			<ButtonRow>
				<ActionButton
					variant="secondary"
					label={cancelLabel ?? t("common.cancel")}
					onPress={onCancel}
				/>
				<ActionButton variant="destructive" label={confirmLabel} onPress={onConfirm} />
			</ButtonRow>
		</>
	);
};
