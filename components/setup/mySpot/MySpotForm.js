import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSpotAssessment } from "../../../hooks/useSpotAssessment";
import { ActionButton } from "../../ActionButton";
import { ButtonRow } from "../../ButtonRow";
import { FormSheet } from "../../FormSheet";
import { Notice } from "../../Notice";
import { TextField } from "../../TextField";
import { SpotFitNotice } from "../SpotFitNotice";
import { SpotInputs } from "./SpotInputs";
import { SpotPreview } from "./SpotPreview";
import { useSpotFields } from "./useSpotFields";

const MAX_NAME_LENGTH = 40;

/** Adds or edits `spot`, which has only an `id` when new, and tests it in `scenario` as it is typed. */
export const MySpotForm = ({ spot, scenario, isBay, onSave, onDelete, onClose }) => {
	const { t } = useTranslation();
	const initialName = spot.name ?? "";
	const [name, setName] = useState(initialName);
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
	const spotFields = useSpotFields(spot, isBay);
	const { customSpot, invalidKey } = spotFields;
	const { assessment, isPending } = useSpotAssessment({ ...scenario, customSpot });

	const handleSave = () => {
		setWasSubmitted(true);
		spotFields.validate();
		if (customSpot && name.trim()) onSave({ id: spot.id, name: name.trim(), ...customSpot });
	};

	const isDirty = name !== initialName || spotFields.isDirty;
	const deleteConfirmation = {
		title: t("common.deleteTitle", { name: initialName }),
		message: t("mySpot.deleteMessage"),
		confirmLabel: t("common.delete"),
		onConfirm: onDelete,
		onCancel: () => setIsConfirmingDelete(false),
	};

	return (
		<FormSheet
			title={t("names.mySpot")}
			isDirty={isDirty}
			confirmation={isConfirmingDelete ? deleteConfirmation : null}
			onClose={onClose}
			preview={
				<SpotPreview
					scenario={scenario}
					spotFields={spotFields}
					assessment={assessment}
					isPending={isPending}
				/>
			}
		>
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
				{spot.name && (
					<ActionButton
						variant="destructive"
						label={t("common.delete")}
						onPress={() => setIsConfirmingDelete(true)}
					/>
				)}
				<ActionButton label={t("common.save")} onPress={handleSave} />
			</ButtonRow>
		</FormSheet>
	);
};
