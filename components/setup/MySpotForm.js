import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeferredLesson } from "../../hooks/useDeferredLesson";
import { useLengthField } from "../../hooks/useLengthField";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { CUSTOM_SPOT_LIMITS } from "../../simulation";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { FormSheet } from "../FormSheet";
import { TextField } from "../TextField";
import { SpotFitNotice } from "./SpotFitNotice";

const MAX_NAME_LENGTH = 40;
const EXAMPLE_LENGTHS_M = { lengthMm: 5.6, widthMm: 2.5, aisleMm: 6 };

/** Returns the length fields of a gap or a bay, and `size`, which is null until all are valid. */
const useSpotSizeFields = (spot, isBay) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const getOptions = (key) => ({
		limits: CUSTOM_SPOT_LIMITS[key],
		initialMm: spot[key],
		hint: t(`mySpot.hint.${key}`, { example: formatLength(EXAMPLE_LENGTHS_M[key]) }),
	});
	const lengthField = useLengthField(getOptions("lengthMm"));
	const widthField = useLengthField(getOptions("widthMm"));
	const aisleField = useLengthField(getOptions("aisleMm"));
	const { lengthMm } = lengthField;
	const { lengthMm: widthMm } = widthField;
	const { lengthMm: aisleMm } = aisleField;

	const size = useMemo(() => {
		const dimensions = isBay ? { widthMm, aisleMm } : { lengthMm };
		return Object.values(dimensions).includes(null) ? null : dimensions;
	}, [isBay, lengthMm, widthMm, aisleMm]);

	return {
		size,
		fields: isBay ? { widthMm: widthField, aisleMm: aisleField } : { lengthMm: lengthField },
	};
};

/** Adds or edits `spot`, which has only an `id` when new, and tests it in `scenario` as it is typed. */
export const MySpotForm = ({ spot, scenario, isBay, onSave, onDelete, onClose }) => {
	const { t } = useTranslation();
	const initialName = spot.name ?? "";
	const [name, setName] = useState(initialName);
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
	const { size, fields } = useSpotSizeFields(spot, isBay);
	const lesson = useDeferredLesson(
		useMemo(() => size && { ...scenario, customSpot: size }, [scenario, size]),
	);

	const handleSave = () => {
		setWasSubmitted(true);
		for (const field of Object.values(fields)) field.validate();
		if (size && name.trim()) onSave({ id: spot.id, name: name.trim(), ...size });
	};

	const isDirty = name !== initialName || Object.values(fields).some((field) => field.isDirty);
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
		>
			{Object.entries(fields).map(([key, field]) => (
				<TextField
					key={key}
					{...field.inputProps}
					label={t(`mySpot.field.${key}`)}
					onBlur={field.isEmpty ? undefined : field.validate}
				/>
			))}
			{lesson && <SpotFitNotice lesson={lesson} />}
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
