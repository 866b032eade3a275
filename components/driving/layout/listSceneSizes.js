import { getScreenLayout } from "./getScreenLayout";

/** Guided; Cues and Test; the Demo. */
const MODES = [
	{ hasCaption: true, isDemo: false },
	{ hasCaption: false, isDemo: false },
	{ hasCaption: true, isDemo: true },
];

/** The options that `sceneHeight` does not depend on. */
const NEUTRAL_CONTENT = {
	mirrorAspects: { mirrorL: 1, mirrorR: 1, interior: 1 },
	insetNames: [],
	captionHeight: 0,
};

/** Returns every size in points that the 3D view of a driving screen can have in a window. */
export const listSceneSizes = ({ width, height, safeInsets }) =>
	MODES.map((mode) => ({
		width,
		height: getScreenLayout({ width, height, safeInsets, ...NEUTRAL_CONTENT, ...mode }).sceneHeight,
	}));
