import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { isShortRange, validateLength } from "../utils/units";
import { useUnitFormat } from "./useUnitFormat";

/**
 * The memoized state of one length input. `limits` is `{ min, max }` in millimeters. A length that
 * `isMeasured` is first shown as it is read off a tape, and any other as a data sheet gives it.
 */
export const useLengthField = ({ limits: { min, max }, initialMm, hint, isMeasured = false }) => {
	const { t } = useTranslation();
	const { units, formatDimension, formatDistance, formatLength } = useUnitFormat();
	const formatM = isShortRange({ max }) ? formatDistance : formatLength;
	const formatMm = useCallback((valueMm) => formatM(valueMm / 1000), [formatM]);
	const formatInitial = isMeasured ? formatMm : formatDimension;
	const [initial] = useState(() => ({
		lengthMm: initialMm,
		text: Number.isFinite(initialMm) ? formatInitial(initialMm) : "",
	}));
	const [text, setText] = useState(initial.text);
	const [isErrorVisible, setIsErrorVisible] = useState(false);

	return useMemo(() => {
		const isDirty = text !== initial.text;
		// The initial text is rounded in imperial units, so an untouched field keeps its exact value.
		const exactText = !isDirty && initial.lengthMm ? `${initial.lengthMm} mm` : text;
		const { lengthMm = null, errorType } = validateLength(exactText, units, { min, max });
		const describeRange = (key) => t(key, { min: formatMm(min), max: formatMm(max) });
		// The unit of a bare number is inferred, so the hint shows the result.
		const hasInferredUnit = lengthMm !== null && /^[\d\s.,]+$/.test(text);
		const isEmpty = text.trim() === "";
		const validate = () => {
			setIsErrorVisible(true);
			return !errorType;
		};

		return {
			lengthMm,
			isDirty,
			isEmpty,
			validate,
			handleBlur: isEmpty ? undefined : validate,
			inputProps: {
				value: text,
				onChangeText: (newText) => {
					setText(newText);
					setIsErrorVisible(false);
				},
				hint: hasInferredUnit
					? t("units.field.readAs", { length: formatMm(lengthMm) })
					: (hint ?? describeRange("units.field.range")),
				error: isErrorVisible && errorType ? describeRange(`units.field.${errorType}`) : undefined,
				// Units, feet and inches need letters and quotes. Android shows its text keyboard.
				keyboardType: "numbers-and-punctuation",
				autoCapitalize: "none",
				autoCorrect: false,
				maxLength: 24,
			},
		};
	}, [text, initial, isErrorVisible, units, min, max, hint, t, formatMm]);
};
