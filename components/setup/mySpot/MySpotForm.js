import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSpotAssessment } from "../../../hooks/useSpotAssessment";
import { FormSheet } from "../../FormSheet";
import { SpotFormContent } from "./SpotFormContent";
import { SpotFormContext } from "./SpotFormContext";
import { SpotPreview } from "./SpotPreview";
import { useSpotFields } from "./useSpotFields";

const SpotSheet = memo(function SpotSheet({
	spot,
	scenario,
	isBay,
	isDirty,
	onSave,
	onDelete,
	onClose,
}) {
	const { t } = useTranslation();
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
	const deleteConfirmation = isConfirmingDelete && {
		title: t("common.deleteTitle", { name: spot.name }),
		message: t("mySpot.deleteMessage"),
		confirmLabel: t("common.delete"),
		onConfirm: onDelete,
		onCancel: () => setIsConfirmingDelete(false),
	};

	return (
		<FormSheet
			title={t("names.mySpot")}
			isDirty={isDirty}
			confirmation={deleteConfirmation || null}
			onClose={onClose}
			preview={<SpotPreview scenario={scenario} />}
		>
			<SpotFormContent
				isBay={isBay}
				onSave={(values) => onSave({ id: spot.id, ...values })}
				onDelete={spot.name && (() => setIsConfirmingDelete(true))}
			/>
		</FormSheet>
	);
});

/** Adds or edits `spot`, which has only an `id` when new, and tests it in `scenario` as it is typed. */
export const MySpotForm = (props) => {
	const { spot, scenario, isBay } = props;
	const initialName = spot.name ?? "";
	const [name, setName] = useState(initialName);
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const spotFields = useSpotFields(spot, isBay);
	const { assessment, isPending } = useSpotAssessment({
		...scenario,
		customSpot: spotFields.customSpot,
	});

	return (
		<SpotFormContext
			value={{ spotFields, name, setName, wasSubmitted, setWasSubmitted, assessment, isPending }}
		>
			<SpotSheet {...props} isDirty={name !== initialName || spotFields.isDirty} />
		</SpotFormContext>
	);
};
