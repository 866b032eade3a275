import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { ConfirmPrompt } from "./ConfirmPrompt";
import { ModalPanel } from "./ModalPanel";

/**
 * A bottom sheet for a form whose state lives in the caller. While `isDirty`, closing it asks before
 * discarding the input; `confirmation` (ConfirmDialog's props) asks another question. A question
 * replaces the form, because iOS can leave a modal open that unmounts together with a nested one.
 */
export const FormSheet = ({ title, isDirty, confirmation, preview, onClose, children }) => {
	const { t } = useTranslation();
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

	const question = isConfirmingDiscard
		? {
				title: t("common.discardTitle"),
				message: t("common.discardMessage"),
				confirmLabel: t("common.discard"),
				onConfirm: onClose,
				onCancel: () => setIsConfirmingDiscard(false),
			}
		: confirmation;
	const questionTitle = question?.title;
	const handleClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

	useAnnouncement(questionTitle);

	return (
		<ModalPanel
			title={questionTitle ?? title}
			placement="bottom"
			preview={question ? null : preview}
			onClose={question?.onCancel ?? handleClose}
		>
			{question ? <ConfirmPrompt {...question} /> : children}
		</ModalPanel>
	);
};
