import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../context/PaletteContext";
import { GUTTER } from "../theme/metrics";
import { ContentColumn } from "./ContentColumn";
import { EmptyState } from "./EmptyState";

/** An announced error that fills its parent. It takes the props of EmptyState. */
export const ErrorPage = (emptyStateProps) => {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const paddingVertical = GUTTER + Math.max(insets.top, insets.bottom);

	return (
		<ScrollView
			style={{ backgroundColor: palette.pageBackground }}
			contentContainerStyle={[styles.content, { paddingVertical }]}
		>
			<ContentColumn role="alert">
				<EmptyState tone="error" {...emptyStateProps} />
			</ContentColumn>
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: "center" },
});
