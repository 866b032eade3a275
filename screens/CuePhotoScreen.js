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
import { RenameCueForm } from "../components/cues/RenameCueForm";
import { IconButton } from "../components/IconButton";
import { Notice } from "../components/Notice";
import { useCuePhotoCaption } from "../components/cues/useCuePhotoCaption";
import { deleteCuePhoto } from "../store/cuePhotoThunks";
import { selectCuePhoto } from "../store/selectors";
import { PANEL_RADIUS } from "../theme/metrics";
import { getCueTitle } from "../utils/cuePhotos";

const CuePhotoDetail = ({ navigation, photo }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const caption = useCuePhotoCaption(photo);
	const [dialogName, setDialogName] = useState(null);

	const closeDialog = () => setDialogName(null);

	const handleDelete = () => {
		closeDialog();
		dispatch(deleteCuePhoto(photo.id));
	};

	return (
		<CueScreenLayout
			subject={photo}
			action={
				<IconButton
					icon="trash-outline"
					tone="error"
					label={t("common.delete")}
					onPress={() => setDialogName("delete")}
				/>
			}
		>
			<CueImage photo={photo} resizeMode="contain" style={styles.photo} />
			<AppText variant="section" style={styles.label}>
				{getCueTitle(t, photo)}
			</AppText>
			{caption ? (
				<AppText variant="secondary" style={styles.label}>
					{caption}
				</AppText>
			) : (
				<Notice message={t("cues.outdated")} />
			)}
			<ButtonRow>
				<ActionButton
					variant="secondary"
					icon="pencil"
					label={t("cues.rename")}
					onPress={() => setDialogName("rename")}
				/>
				<ActionButton
					variant="secondary"
					icon="camera"
					label={t("cues.retake")}
					onPress={() =>
						navigation.navigate("CueCapture", { subject: photo, photoId: photo.id, caption })
					}
				/>
			</ButtonRow>
			{dialogName === "rename" && <RenameCueForm photo={photo} onClose={closeDialog} />}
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

export const CuePhotoScreen = ({ navigation, route }) => {
	const photo = useSelector((state) => selectCuePhoto(state, route.params.photoId));

	useEffect(() => {
		if (!photo) navigation.goBack();
	}, [photo, navigation]);

	return photo ? <CuePhotoDetail navigation={navigation} photo={photo} /> : null;
};

const styles = StyleSheet.create({
	photo: { flexGrow: 1, minHeight: 160, borderRadius: PANEL_RADIUS },
	label: { textAlign: "center" },
});
