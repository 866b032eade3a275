import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ButtonRow } from "../components/ButtonRow";
import { ConfirmDialog } from "../components/ConfirmDialog";
import { CueImage } from "../components/cues/CueImage";
import { CueScreenLayout } from "../components/cues/CueScreenLayout";
import { ImageLayout } from "../components/cues/ImageLayout";
import { CueTextForm } from "../components/cues/CueTextForm";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { usePhotoStep } from "../components/cues/usePhotoStep";
import { useUnitFormat } from "../hooks/useUnitFormat";
import { summarizePlacement } from "../captions/placementText";
import { deleteCuePhoto } from "../store/cuePhotoThunks";
import { selectCuePhoto } from "../store/selectors";
import { getCueTitle } from "../captions/cuePhotoText";

const CuePhotoDetail = ({ navigation, photo, spot }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { subject, caption, mismatch, placement } = usePhotoStep(photo, spot);
	const unitFormat = useUnitFormat();
	const [dialogName, setDialogName] = useState(null);

	const closeDialog = () => setDialogName(null);

	const handleDelete = () => {
		closeDialog();
		dispatch(deleteCuePhoto(photo.id));
	};

	return (
		<CueScreenLayout
			subject={subject}
			action={
				<IconButton
					icon="trash-outline"
					tone="error"
					label={t("common.delete")}
					onPress={() => setDialogName("delete")}
				/>
			}
		>
			<ImageLayout
				image={<CueImage photo={photo} resizeMode="contain" style={StyleSheet.absoluteFill} />}
			>
				<AppText variant="section" style={styles.label}>
					{getCueTitle(t, photo)}
				</AppText>
				{photo.note ? (
					<AppText style={styles.label}>{t("cues.note.quoted", { note: photo.note })}</AppText>
				) : null}
				<AppText variant="secondary" style={styles.label}>
					{photo.mark && placement
						? summarizePlacement(placement, { t, ...unitFormat })
						: t("cues.quotedCaption", { caption })}
				</AppText>
				{mismatch && <Notice tone="warning" message={t(`cues.mismatchDetail.${mismatch}`)} />}
				<ButtonRow>
					<ActionButton
						variant="secondary"

						label={t("cues.mark.action")}
						onPress={() => navigation.navigate("CueMark", { photoId: photo.id })}
					/>
					<ActionButton
						variant="secondary"

						label={t("cues.rename")}
						onPress={() => setDialogName("rename")}
					/>
					<ActionButton
						variant={mismatch ? "primary" : "secondary"}
						icon="camera"
						label={t("cues.retake")}
						onPress={() =>
							navigation.navigate("CueCapture", {
								subject,
								photoId: photo.id,
								markReturnRoute: photo.mark && { name: "CuePhoto", params: { photoId: photo.id } },
							})
						}
					/>
				</ButtonRow>
			</ImageLayout>
			{dialogName === "rename" && (
				<CueTextForm photo={photo} fieldName="label" onClose={closeDialog} />
			)}
			{dialogName === "delete" && (
				<ConfirmDialog
					title={t("cues.deleteTitle")}
					message={t("cues.deleteMessage")}
					confirmLabel={t("common.delete")}
					onConfirm={handleDelete}
					onCancel={closeDialog}
				/>
			)}
		</CueScreenLayout>
	);
};

/** Shows the photo `photoId` with its step in `spot`, by default the one that it was taken for. */
export const CuePhotoScreen = ({ navigation, route }) => {
	const { photoId, spot } = route.params;
	const photo = useSelector((state) => selectCuePhoto(state, photoId));

	useEffect(() => {
		if (!photo) navigation.goBack();
	}, [photo, navigation]);

	return photo ? <CuePhotoDetail navigation={navigation} photo={photo} spot={spot} /> : null;
};

const styles = StyleSheet.create({
	label: { textAlign: "center" },
});
