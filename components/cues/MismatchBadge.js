import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StatusBadge } from "../StatusBadge";

/** Says what a photo was taken for. `mismatch` is the result of getPhotoMismatch. */
export const MismatchBadge = ({ mismatch }) => {
	const { t } = useTranslation();

	return (
		mismatch && (
			<View style={styles.container}>
				<StatusBadge tone="warning" label={t(`cues.mismatch.${mismatch}`)} />
			</View>
		)
	);
};

const styles = StyleSheet.create({
	container: { alignSelf: "flex-start", maxWidth: "100%" },
});
