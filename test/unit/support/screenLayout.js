import { getScreenLayout } from "../../../components/driving/layout/getScreenLayout";
import { getMirrorAspects } from "../../../scene/cameras/mirrorAspects";
import { hasAid } from "../../../simulation/scenario";

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** Returns the Simulator's screen layout for `lesson` in a window of `windowSize`. */
export const getSampleScreenLayout = ({ layout, scenario }, windowSize, isGuided) =>
	getScreenLayout({
		...windowSize,
		safeInsets: { top: 0, right: 0, bottom: 0, left: 0 },
		mirrorAspects: getMirrorAspects(layout),
		insetNames: [
			isGuided && "topDown",
			hasAid(scenario, "view360") && "sensors",
			hasAid(scenario, "camera") && "camera",
		].filter(Boolean),
		hasCaption: isGuided,
		captionHeight: 90,
		isDemo: false,
	});

/** Returns the seat view's render view in that layout. */
export const getSampleRenderView = (lesson, windowSize, isGuided) => {
	const { frames, sceneHeight, isLandscape } = getSampleScreenLayout(lesson, windowSize, isGuided);
	return {
		width: windowSize.width,
		height: sceneHeight,
		focus: frames.main,
		hasSideInsets: isLandscape,
	};
};
