import { useState } from "react";
import { useTranslation } from "react-i18next";
import { validateLength } from "../utils/units";
import { useUnitFormat } from "./useUnitFormat";

/** The state of one length input. `limits` is `{ min, max }` in millimeters. */
export const useLengthField = ({ limits, initialMm, hint }) => {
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
	// The unit of a bare number is inferred, so the hint shows the result.
	const hasInferredUnit = lengthMm !== null && /^[\d\s.,]+$/.test(text);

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
			hint: hasInferredUnit
				? t("units.field.readAs", { length: formatLength(lengthMm / 1000) })
				: (hint ?? t("units.field.range", range)),
			error: isErrorVisible && errorType ? t(`units.field.${errorType}`, range) : undefined,
			// Units, feet and inches need letters and quotes. Android shows its text keyboard.
			keyboardType: "numbers-and-punctuation",
			autoCapitalize: "none",
			autoCorrect: false,
			maxLength: 24,
		},
	};
};
