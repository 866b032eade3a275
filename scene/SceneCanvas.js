import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GlSurface } from "./GlSurface";
import { StillScene } from "./StillScene";
import { useForegroundValue } from "./useForegroundValue";

/**
 * A screen's still views, with a GL context that exists while the screen is focused. GlSurface
 * documents `onError`, and StillScene the other props.
 */
export const SceneCanvas = ({ style, onError, ...sceneProps }) => {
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
					{(surface) => <StillScene surface={surface} size={size} {...sceneProps} />}
				</GlSurface>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	container: { overflow: "hidden", pointerEvents: "none" },
});
