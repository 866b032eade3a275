import { useState } from "react";

/**
 * The state of a numeric input that may be left empty, in which case its `value` is null. `parse`
 * returns a number or null, and `format` writes one.
 */
export const useOptionalField = ({ initialValue, limits, parse, format, getHint, getError }) => {
	const initialText = initialValue === null ? "" : format(initialValue);
	const [text, setText] = useState(initialText);
	const [validatedText, setValidatedText] = useState(null);
	const value = parse(text);
	const isValid =
		text.trim() === "" || (value !== null && value >= limits.min && value <= limits.max);

	return {
		value,
		isDirty: text !== initialText,
		validate: () => {
			setValidatedText(text);
			return isValid;
		},
		inputProps: {
			value: text,
			onChangeText: setText,
			hint: getHint(isValid ? value : null),
			error:
				text === validatedText && !isValid
					? getError({ min: format(limits.min), max: format(limits.max) })
					: undefined,
			autoCorrect: false,
			maxLength: 24,
		},
	};
};
