import { use } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../ActionButton";
import { ButtonRow } from "../../ButtonRow";
import { Notice } from "../../Notice";
import { TextField } from "../../TextField";
import { SpotFitNotice } from "../SpotFitNotice";
import { SpotFormContext } from "./SpotFormContext";
import { SpotInputs } from "./SpotInputs";

const MAX_NAME_LENGTH = 40;

/** The inputs and buttons of MySpotForm. Without `onDelete` it offers no Delete. */
export const SpotFormContent = ({ isBay, onSave, onDelete }) => {
	const { t } = useTranslation();
	const { spotFields, name, setName, wasSubmitted, setWasSubmitted, assessment } =
		use(SpotFormContext);
	const { customSpot, invalidKey } = spotFields;

	const handleSave = () => {
		setWasSubmitted(true);
		spotFields.validate();
		if (customSpot && name.trim()) onSave({ name: name.trim(), ...customSpot });
	};

	return (
		<>
			<SpotInputs isBay={isBay} spotFields={spotFields} />
			<SpotFitNotice assessment={assessment} />
			<TextField
				label={t("common.name")}
				placeholder={t("mySpot.namePlaceholder")}
				error={wasSubmitted && !name.trim() ? t("mySpot.nameRequired") : undefined}
				value={name}
				maxLength={MAX_NAME_LENGTH}
				returnKeyType="done"
				onChangeText={setName}
				onSubmitEditing={handleSave}
			/>
			{wasSubmitted && invalidKey && isBay && (
				// The field and its own error may have scrolled out of view.
				<Notice
					tone="warning"
					message={t("mySpot.checkField", { field: t(`mySpot.field.${invalidKey}`) })}
				/>
			)}
			<ButtonRow>
				{onDelete && (
					<ActionButton variant="destructive" label={t("common.delete")} onPress={onDelete} />
				)}
				<ActionButton label={t("common.save")} onPress={handleSave} />
			</ButtonRow>
		</>
	);
};
