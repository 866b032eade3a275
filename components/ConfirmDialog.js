import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { ButtonRow } from "./ButtonRow";
import { ModalPanel } from "./ModalPanel";

/** Asks before a destructive action; visible while mounted. */
export const ConfirmDialog = ({ title, message, confirmLabel, onConfirm, onCancel }) => {
	const { t } = useTranslation();

	return (
		<ModalPanel title={title} onClose={onCancel}>
			<AppText color="secondaryText">{message}</AppText>
			<ButtonRow>
				<ActionButton variant="secondary" label={t("common.cancel")} onPress={onCancel} />
				<ActionButton variant="destructive" label={confirmLabel} onPress={onConfirm} />
			</ButtonRow>
		</ModalPanel>
	);
};
