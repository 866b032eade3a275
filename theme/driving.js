import { DARK_PALETTE } from "./palettes";

/** The driving screens are always dark; their controls float above an image of any brightness. */
export const DRIVING_PALETTE = {
	...DARK_PALETTE,
	secondaryText: "#B4C0D4",
	overlayBackground: "rgba(13, 20, 36, 0.94)",
	overlayBorder: "rgba(255, 255, 255, 0.16)",
	statusBarScrim: "rgba(6, 11, 24, 0.55)",
	pressedActionBackground: "#1250C4",
	wheelRim: "#41527A",
	wheelSpoke: "#33425F",
	insetShadow: "0 0 0 1px #060B18, 0 2px 10px 1px rgba(6, 11, 24, 0.6)",
	highlightGlow: "0 0 12px 1px rgba(245, 158, 11, 0.85)",
	cuePulseTint: "rgba(245, 158, 11, 0.14)",
	sensorIdle: "rgba(255, 255, 255, 0.14)",
};

export const OVERLAY_RADIUS = 14;
export const INSET_RADIUS = 12;

export const OVERLAY_STYLE = {
	backgroundColor: DRIVING_PALETTE.overlayBackground,
	borderColor: DRIVING_PALETTE.overlayBorder,
	borderWidth: 1,
	borderRadius: OVERLAY_RADIUS,
};

/** Amber means "look here": the mirror to watch, or the control to use next. */
export const HIGHLIGHT_STYLE = {
	borderColor: DRIVING_PALETTE.warningColor,
	borderWidth: 3,
	boxShadow: DRIVING_PALETTE.highlightGlow,
};
