import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";
import { ModalPanel } from "./ModalPanel";

/** A bottom sheet for a form. While `isDirty`, closing it asks before discarding the input. */
export const FormSheet = ({ title, isDirty, onClose, children }) => {
	const { t } = useTranslation();
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

	return (
		<ModalPanel
			title={title}
			placement="bottom"
			onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
		>
			{children}
			{isConfirmingDiscard && (
				<ConfirmDialog
					title={t("common.discardTitle")}
					message={t("common.discardMessage")}
					confirmLabel={t("common.discard")}
					onConfirm={onClose}
					onCancel={() => setIsConfirmingDiscard(false)}
				/>
			)}
		</ModalPanel>
	);
};
