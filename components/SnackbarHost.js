import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeaderHeightContext, SnackbarContext } from "../context/SnackbarContext";
import { GUTTER } from "../theme/metrics";
import { ContentColumn } from "./ContentColumn";
import { Notice } from "./Notice";

const DISPLAY_DURATION_MS = { success: 3000, error: 7000 };

/** Shows messages below the header, where they cover neither Back nor the buttons of a footer. */
export const SnackbarHost = ({ children }) => {
	const insets = useSafeAreaInsets();
	const [snackbar, setSnackbar] = useState(null);
	const [headerHeight, setHeaderHeight] = useState(0);

	const showSnackbar = useCallback((message, tone = "success") => {
		AccessibilityInfo.announceForAccessibility(message);
		setSnackbar({ message, tone });
	}, []);

	useEffect(() => {
		if (!snackbar) return undefined;
		const timeoutId = setTimeout(() => setSnackbar(null), DISPLAY_DURATION_MS[snackbar.tone]);
		return () => clearTimeout(timeoutId);
	}, [snackbar]);

	return (
		<SnackbarContext value={showSnackbar}>
			<HeaderHeightContext value={setHeaderHeight}>{children}</HeaderHeightContext>
			{snackbar && (
				<View style={[styles.overlay, { top: Math.max(headerHeight, insets.top) + GUTTER / 2 }]}>
					<ContentColumn>
						<Notice tone={snackbar.tone} message={snackbar.message} />
					</ContentColumn>
				</View>
			)}
		</SnackbarContext>
	);
};

const styles = StyleSheet.create({
	overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
