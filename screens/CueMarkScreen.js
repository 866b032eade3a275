import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ButtonRow } from "../components/ButtonRow";
import { CueScreenLayout } from "../components/cues/CueScreenLayout";
import { CueTextForm } from "../components/cues/CueTextForm";
import { MarkEditor } from "../components/cues/MarkEditor";
import { usePhotoStep } from "../components/cues/usePhotoStep";
import { annotateCuePhoto } from "../store/cuePhotoThunks";
import { selectCuePhoto } from "../store/selectors";

/**
 * Marks the reference point on the photo `photoId`, which `showsObject` if it was just taken of a placed
 * one. Saving returns to `returnRoute`.
 */
export const CueMarkScreen = ({ navigation, route }) => {
	const {
		photoId,
		showsObject,
		returnRoute = { name: "CuePhoto", params: { photoId } },
	} = route.params;
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const photo = useSelector((state) => selectCuePhoto(state, photoId));
	const { subject, placement } = usePhotoStep(photo);
	const [mark, setMark] = useState(photo.mark);
	const [isNoteOpen, setIsNoteOpen] = useState(false);

	const handleSave = async () => {
		const isSaved = await dispatch(annotateCuePhoto({ photoId, mark }));
		if (isSaved && navigation.isFocused())
			navigation.popTo(returnRoute.name, returnRoute.params, { merge: true });
	};

	return (
		<CueScreenLayout title={t("cues.mark.title")} subject={subject}>
			<MarkEditor
				photo={photo}
				mark={mark}
				onChange={setMark}
				notice={
					<AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.text}>
						{showsObject
							? t(`findPoints.object.${placement.objectType}.mark`)
							: t("cues.mark.hint")}
					</AppText>
				}
			>
				{photo.note ? (
					<AppText style={styles.text}>{t("cues.note.quoted", { note: photo.note })}</AppText>
				) : null}
				<ButtonRow>
					<ActionButton
						variant="secondary"
						icon="chatbubble-outline"
						label={t("cues.note.title")}
						onPress={() => setIsNoteOpen(true)}
					/>
					<ActionButton label={t("common.save")} disabled={!mark} onPress={handleSave} />
				</ButtonRow>
			</MarkEditor>
			{isNoteOpen && (
				<CueTextForm photo={photo} fieldName="note" onClose={() => setIsNoteOpen(false)} />
			)}
		</CueScreenLayout>
	);
};

const styles = StyleSheet.create({
	text: { textAlign: "center" },
});
