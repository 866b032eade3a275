import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { renameCuePhoto } from "../../store/cuePhotoThunks";
import { getCueTitle, MAX_LABEL_LENGTH, parseCueLabel } from "../../captions/cuePhotoText";
import { ActionButton } from "../ActionButton";
import { FormSheet } from "../FormSheet";
import { TextField } from "../TextField";

export const RenameCueForm = ({ photo, onClose }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const title = getCueTitle(t, photo);
	const [text, setText] = useState(title);
	const [wasSubmitted, setWasSubmitted] = useState(false);
	const label = parseCueLabel(text);
	const hint = t("cues.nameHint", { max: MAX_LABEL_LENGTH });

	const handleSave = () => {
		setWasSubmitted(true);
		if (!label) return;
		dispatch(renameCuePhoto({ photoId: photo.id, label }));
		onClose();
	};

	return (
		<FormSheet title={t("cues.rename")} isDirty={text !== title} onClose={onClose}>
			<TextField
				autoFocus
				label={t("common.name")}
				hint={hint}
				error={wasSubmitted && !label ? hint : undefined}
				value={text}
				returnKeyType="done"
				onChangeText={setText}
				onSubmitEditing={handleSave}
			/>
			<ActionButton label={t("common.save")} onPress={handleSave} />
		</FormSheet>
	);
};
