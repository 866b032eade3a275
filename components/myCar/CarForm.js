import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCarDescription } from "./useCarDescription";
import { useCarName } from "../../hooks/useCarName";
import { useLengthField } from "../../hooks/useLengthField";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { findCarModel } from "../../catalog/carCatalog";
import {
	DEFAULT_CAR,
	getDimensionLimits,
	getWheelbaseMm,
	MAX_CAR_NAME_LENGTH,
} from "../../catalog/cars";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ButtonRow } from "../ButtonRow";
import { FormSheet } from "../FormSheet";
import { SwitchRow } from "../SwitchRow";
import { TextField } from "../TextField";
import { TileGrid } from "../TileGrid";

/** Edits a catalog car or a custom one. Only a saved car has `onDelete`. */
export const CarForm = ({ car, onSave, onDelete, onClose }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const { isWide } = useWindowClass();
	const carName = useCarName(car);
	const { generation } = useCarDescription(car);
	// A saved copy stands in for a record that the catalog has since corrected or dropped.
	const catalogCar = car.isCustom ? undefined : (findCarModel(car) ?? car);
	const [model, setModel] = useState(car.model);
	const [hasCamera, setHasCamera] = useState(car.hasCamera);
	const [confirmation, setConfirmation] = useState(null);
	const lengthInputRef = useRef(null);
	const widthInputRef = useRef(null);

	const getFieldOptions = (dimension) => ({
		limits: getDimensionLimits(dimension, catalogCar),
		initialMm: car[dimension],
	});
	const lengthField = useLengthField(getFieldOptions("lengthMm"));
	const widthField = useLengthField(getFieldOptions("widthMm"));
	const isDirty =
		lengthField.isDirty || widthField.isDirty || model !== car.model || hasCamera !== car.hasCamera;

	const getPlaceholder = (dimension) =>
		t("myCar.example", { example: formatLength(DEFAULT_CAR[dimension] / 1000) });

	const handleSave = () => {
		const isLengthValid = lengthField.validate();
		const isWidthValid = widthField.validate();
		if (!isLengthValid || !isWidthValid) {
			// The focus scrolls the field and its message into view.
			(isLengthValid ? widthInputRef : lengthInputRef).current.focus();
			return;
		}
		onSave({
			...car,
			model: model.trim(),
			lengthMm: lengthField.lengthMm,
			widthMm: widthField.lengthMm,
			wheelbaseMm: getWheelbaseMm(lengthField.lengthMm, catalogCar),
			hasCamera,
		});
	};

	const showDeleteConfirmation = () =>
		setConfirmation({
			title: t("common.deleteTitle", { name: carName }),
			message: t("myCar.deleteMessage"),
			confirmLabel: t("common.delete"),
			onConfirm: onDelete,
			onCancel: () => setConfirmation(null),
		});

	return (
		<FormSheet title={carName} isDirty={isDirty} confirmation={confirmation} onClose={onClose}>
			<AppText color="secondaryText">
				{car.isCustom ? t("myCar.customIntro") : t("myCar.catalogIntro", { generation })}
			</AppText>
			<TileGrid columnCount={isWide ? 2 : 1}>
				<TextField
					{...lengthField.inputProps}
					onBlur={lengthField.handleBlur}
					ref={lengthInputRef}
					label={t("myCar.length")}
					placeholder={getPlaceholder("lengthMm")}
					enterKeyHint="next"
					onSubmitEditing={() => widthInputRef.current.focus()}
				/>
				<TextField
					{...widthField.inputProps}
					onBlur={widthField.handleBlur}
					ref={widthInputRef}
					label={t("myCar.widthField")}
					placeholder={getPlaceholder("widthMm")}
					enterKeyHint="done"
				/>
			</TileGrid>
			{car.isCustom && (
				<TextField
					label={t("myCar.nameField")}
					value={model}
					maxLength={MAX_CAR_NAME_LENGTH}
					enterKeyHint="done"
					onChangeText={setModel}
				/>
			)}
			<SwitchRow
				icon="videocam-outline"
				title={t("myCar.camera")}
				description={t("myCar.cameraQuestion")}
				value={hasCamera}
				onChange={setHasCamera}
			/>
			<ButtonRow>
				{onDelete && (
					<ActionButton
						variant="destructive"
						label={t("common.delete")}
						onPress={showDeleteConfirmation}
					/>
				)}
				<ActionButton label={t("myCar.save")} onPress={handleSave} />
			</ButtonRow>
		</FormSheet>
	);
};
