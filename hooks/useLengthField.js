import { useState } from "react";
import { useTranslation } from "react-i18next";
import { validateLength } from "../utils/units";
import { useUnitFormat } from "./useUnitFormat";

/** The state of one length input. `limits` is `{ min, max }` in millimeters. */
export const useLengthField = ({ limits, initialMm }) => {
	const { t } = useTranslation();
	const { units, formatDimension, formatLength } = useUnitFormat();
	const [initial] = useState({
		lengthMm: initialMm,
		text: initialMm ? formatDimension(initialMm) : "",
	});
	const [text, setText] = useState(initial.text);
	const [isErrorVisible, setIsErrorVisible] = useState(false);

	const isDirty = text !== initial.text;
	// The initial text is rounded in imperial units, so an untouched field keeps its exact value.
	const exactText = !isDirty && initial.lengthMm ? `${initial.lengthMm} mm` : text;
	const { lengthMm = null, errorType } = validateLength(exactText, units, limits);
	const range = { min: formatLength(limits.min / 1000), max: formatLength(limits.max / 1000) };

	return {
		lengthMm,
		isDirty,
		isEmpty: text.trim() === "",
		validate: () => {
			setIsErrorVisible(true);
			return !errorType;
		},
		inputProps: {
			value: text,
			onChangeText: (newText) => {
				setText(newText);
				setIsErrorVisible(false);
			},
			hint: t("units.field.range", range),
			error: isErrorVisible && errorType ? t(`units.field.${errorType}`, range) : undefined,
			// Units, feet and inches need letters and quotes. Android shows its text keyboard.
			keyboardType: "numbers-and-punctuation",
			autoCapitalize: "none",
			autoCorrect: false,
			maxLength: 24,
		},
	};
};
