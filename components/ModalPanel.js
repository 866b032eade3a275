import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../context/PaletteContext";
import { GUTTER } from "../theme/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Panel } from "./Panel";

const ANIMATION_TYPES = { center: "fade", bottom: "slide" };

/** A titled modal, visible while mounted. `placement` is "center" (dialogs) or "bottom" (forms). */
export const ModalPanel = ({ title, placement = "center", onClose, children }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const isMotionReduced = useReducedMotion();
	const isSheet = placement === "bottom";

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			animationType={isMotionReduced ? "none" : ANIMATION_TYPES[placement]}
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView
				behavior="padding"
				style={[
					styles.backdrop,
					isSheet ? styles.sheetBackdrop : styles.dialogBackdrop,
					{ backgroundColor: palette.backdropColor, paddingTop: insets.top + GUTTER },
				]}
			>
				<Panel
					style={[styles.panel, isSheet ? styles.sheet : { marginBottom: insets.bottom + GUTTER }]}
				>
					<View style={styles.titleRow}>
						<AppText variant="header" role="heading" style={styles.title}>
							{title}
						</AppText>
						<IconButton icon="close" label={t("common.close")} onPress={onClose} />
					</View>
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={[
							styles.content,
							isSheet && { paddingBottom: insets.bottom + GUTTER },
						]}
					>
						{children}
					</ScrollView>
				</Panel>
			</KeyboardAvoidingView>
		</Modal>
	);
};

const styles = StyleSheet.create({
	backdrop: { flex: 1, alignItems: "center" },
	dialogBackdrop: { justifyContent: "center", paddingHorizontal: GUTTER },
	sheetBackdrop: { justifyContent: "flex-end" },
	panel: { width: "100%", maxWidth: 480, flexShrink: 1, padding: 0 },
	sheet: { maxWidth: 600, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		padding: GUTTER,
		paddingBottom: 6,
	},
	title: { flex: 1 },
	content: { gap: 12, padding: GUTTER, paddingTop: 6 },
});
