import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { ModalPanel } from "./ModalPanel";

/** Explains, until it is dismissed, that the stored data needs a later version of the app. */
export const UpdateRequiredDialog = () => {
	const { t } = useTranslation();
	const [isDismissed, setIsDismissed] = useState(false);
	if (isDismissed) return null;

	const handleClose = () => setIsDismissed(true);

	return (
		<ModalPanel title={t("updateRequired.title")} onClose={handleClose}>
			<AppText color="secondaryText">{t("updateRequired.message")}</AppText>
			<ActionButton label={t("updateRequired.action")} onPress={handleClose} />
		</ModalPanel>
	);
};
