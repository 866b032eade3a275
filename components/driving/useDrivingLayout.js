import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getScreenLayout } from "./layout/getScreenLayout";
import { getMirrorAspects } from "../../scene/cameras/mirrorAspects";
import { hasAid } from "../../simulation/scenario";

/**
 * Returns the result of `getScreenLayout` for the current window, with `reportCaptionHeight`.
 * `mode` is a level or "demo".
 */
export const useDrivingLayout = (lesson, mode) => {
	const { width, height } = useWindowDimensions();
	const safeInsets = useSafeAreaInsets();
	// The tallest caption so far sets the height, so the view does not shift with every message.
	const [captionHeightsByWidth, setCaptionHeightsByWidth] = useState({});
	const captionHeight = captionHeightsByWidth[width] ?? 0;

	return useMemo(() => {
		const hasCaption = mode === "guided" || mode === "demo";
		const insetNames = [
			hasCaption && "topDown",
			hasAid(lesson.scenario, "beeps") && "sensors",
			hasAid(lesson.scenario, "camera") && "camera",
		].filter(Boolean);

		return {
			...getScreenLayout({
				width,
				height,
				safeInsets,
				mirrorAspects: getMirrorAspects(lesson.layout),
				insetNames,
				hasCaption,
				captionHeight,
				isDemo: mode === "demo",
			}),
			reportCaptionHeight: (measuredHeight) => {
				if (measuredHeight <= captionHeight) return;
				setCaptionHeightsByWidth((heights) => ({ ...heights, [width]: measuredHeight }));
			},
		};
	}, [lesson, mode, width, height, safeInsets, captionHeight]);
};
