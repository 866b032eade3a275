import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { CUE_TEXT_LIMITS, getCueTitle, parseCueText } from "../../captions/cuePhotoText";
import { annotateCuePhoto } from "../../store/cuePhotoThunks";
import { ActionButton } from "../ActionButton";
import { FormSheet } from "../FormSheet";
import { TextField } from "../TextField";

const TEXT_KEYS = {
	label: {
		title: "cues.rename",
		label: "common.name",
		hint: "cues.nameHint",
		error: "cues.nameHint",
	},
	note: {
		title: "cues.note.title",
		label: "cues.note.label",
		hint: "cues.note.hint",
		error: "cues.note.tooLong",
	},
};

/** Edits the "label" or the "note" of `photo`. It stays open when the save fails. */
export const CueTextForm = ({ photo, fieldName, onClose }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const initialText = fieldName === "label" ? getCueTitle(t, photo) : photo.note;
	const [text, setText] = useState(initialText);
	const [errorKey, setErrorKey] = useState(null);
	const textKeys = TEXT_KEYS[fieldName];
	const limits = CUE_TEXT_LIMITS[fieldName];

	const handleChange = (nextText) => {
		setText(nextText);
		if (parseCueText(fieldName, nextText) !== null) setErrorKey(null);
	};

	const handleSave = async () => {
		const value = parseCueText(fieldName, text);
		if (value === null) setErrorKey(textKeys.error);
		else if (await dispatch(annotateCuePhoto({ photoId: photo.id, [fieldName]: value }))) onClose();
		else setErrorKey("cues.textNotSaved");
	};

	return (
		<FormSheet title={t(textKeys.title)} isDirty={text !== initialText} onClose={onClose}>
			<TextField
				autoFocus
				label={t(textKeys.label)}
				hint={t(textKeys.hint, limits)}
				error={errorKey ? t(errorKey, limits) : undefined}
				value={text}
				returnKeyType="done"
				onChangeText={handleChange}
				onSubmitEditing={handleSave}
			/>
			<ActionButton label={t("common.save")} onPress={handleSave} />
		</FormSheet>
	);
};
