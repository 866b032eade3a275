import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FrameLoop } from "./FrameLoop";
import { GlSurface } from "./GlSurface";
import { useForegroundValue } from "./useForegroundValue";

/**
 * A scene with its own GL context, which exists while its screen is focused. GlSurface documents
 * `onError`, and FrameLoop the other props.
 */
export const SceneCanvas = ({ style, onError, ...frameLoopProps }) => {
	const [layoutSize, setLayoutSize] = useState(null);
	const isFocused = useForegroundValue(useIsFocused());
	const size = useForegroundValue(layoutSize);

	const handleLayout = ({ nativeEvent: { layout } }) => {
		const { width, height } = layout;
		setLayoutSize(width >= 1 && height >= 1 ? { width, height } : null);
	};

	return (
		<View collapsable={false} onLayout={handleLayout} style={[styles.container, style]}>
			{isFocused && size && (
				<GlSurface sceneSize={size} onError={onError}>
					{(surface) => <FrameLoop surface={surface} size={size} {...frameLoopProps} />}
				</GlSurface>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	container: { overflow: "hidden", pointerEvents: "none" },
});
