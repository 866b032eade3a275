import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
	KeyboardAvoidingView,
	Modal,
	Pressable,
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import Animated, {
	Easing,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../context/PaletteContext";
import { useWindowClass } from "../hooks/useWindowClass";
import { GUTTER } from "../theme/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Panel } from "./Panel";
import { TapGuardRoot } from "./tapGuard/TapGuardRoot";

const ENTRY_CONFIG = { duration: 300, easing: Easing.out(Easing.cubic) };

const SheetFrame = ({ entryProgress, onClose, children }) => {
	const { height } = useWindowDimensions();
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateY: (1 - entryProgress.get()) * height }],
	}));

	return (
		<>
			<Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
			<Animated.View style={[styles.sheetFrame, slideStyle]}>
				<Panel style={[styles.panel, styles.sheet]}>{children}</Panel>
			</Animated.View>
		</>
	);
};

const DialogFrame = ({ children }) => {
	const marginBottom = useSafeAreaInsets().bottom + GUTTER;

	return <Panel style={[styles.panel, styles.dialog, { marginBottom }]}>{children}</Panel>;
};

/**
 * A titled modal, visible while mounted. `placement` is "center" (dialogs) or "bottom" (forms). A
 * `preview` stays above the content or beside it, and scrolls with it only in a short portrait window.
 */
export const ModalPanel = ({ title, placement = "center", preview, onClose, children }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const entryProgress = useSharedValue(useReducedMotion() ? 1 : 0);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
	const { isLandscapePhone, isShort } = useWindowClass();
	const isSheet = placement === "bottom";
	const Frame = isSheet ? SheetFrame : DialogFrame;
	// Above a landscape keyboard, a fixed title would leave no room for a field and its error.
	const isTitleFixed = !(isSheet && isLandscapePhone);
	const isPreviewPinned = Boolean(preview) && (isLandscapePhone || !isShort);

	useEffect(() => {
		entryProgress.set(withTiming(1, ENTRY_CONFIG));
	}, [entryProgress]);

	const titleRow = (
		<View style={styles.titleRow}>
			<AppText variant="header" role="heading" maxFontSizeMultiplier={1.25} style={styles.title}>
				{title}
			</AppText>
			<IconButton icon="close" label={t("common.close")} onPress={onClose} />
		</View>
	);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			// On iOS, navigating under a modal that is fading out can leave it there, blocking touches.
			animationType="none"
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={onClose}
		>
			<TapGuardRoot contentKey={title}>
				<Animated.View needsOffscreenAlphaCompositing style={[styles.fill, fadeStyle]}>
					<KeyboardAvoidingView
						behavior="padding"
						onAccessibilityEscape={onClose}
						style={[
							styles.backdrop,
							!isSheet && styles.dialogBackdrop,
							{ backgroundColor: palette.backdropColor, paddingTop: insets.top + GUTTER },
						]}
					>
						<Frame entryProgress={entryProgress} onClose={onClose}>
							{isTitleFixed && titleRow}
							<View style={[styles.body, isPreviewPinned && isLandscapePhone && styles.row]}>
								{isPreviewPinned && (
									<View
										style={[
											isLandscapePhone ? styles.sidePreview : styles.topPreview,
											{ borderColor: palette.borderColor },
										]}
									>
										{preview}
									</View>
								)}
								<ScrollView keyboardShouldPersistTaps="handled">
									{!isTitleFixed && titleRow}
									<View
										style={[styles.content, isSheet && { paddingBottom: insets.bottom + GUTTER }]}
									>
										{!isPreviewPinned && preview}
										{children}
									</View>
								</ScrollView>
							</View>
						</Frame>
					</KeyboardAvoidingView>
				</Animated.View>
			</TapGuardRoot>
		</Modal>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	backdrop: { flex: 1, alignItems: "center" },
	dialogBackdrop: { justifyContent: "center", paddingHorizontal: GUTTER },
	dismissArea: { flex: 1, alignSelf: "stretch" },
	panel: { flexShrink: 1, padding: 0 },
	dialog: { width: "100%", maxWidth: 480 },
	sheetFrame: { width: "100%", maxWidth: 600, flexShrink: 1 },
	sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
	body: { flexShrink: 1 },
	row: { flexDirection: "row" },
	topPreview: { paddingHorizontal: GUTTER, paddingVertical: 6, borderBottomWidth: 1 },
	sidePreview: { width: "42%", padding: GUTTER, paddingRight: 0, overflow: "hidden" },
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		padding: GUTTER,
		paddingBottom: 6,
	},
	title: { flex: 1, minWidth: 0 },
	content: { gap: 12, padding: GUTTER, paddingTop: 6 },
});
