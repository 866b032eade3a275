export const APPEARANCES = ["system", "light", "dark"];

export const LIGHT_PALETTE = {
	isDark: false,
	pageBackground: "#F0EDE7",
	panelBackground: "#FFFFFF",
	fieldBackground: "#F7F4EF",
	primaryText: "#1B1916",
	secondaryText: "#695F55",
	borderColor: "#E2DDD6",
	controlBorder: "#8F867C",
	trackColor: "#E2DDD6",
	actionBackground: "#1A6BFF",
	actionForeground: "#FFFFFF",
	actionText: "#1458D6",
	actionTint: "#EAF1FF",
	successColor: "#0A6E4D",
	successTint: "#E6F3EE",
	warningColor: "#8F5700",
	warningTint: "#FBF1DF",
	errorColor: "#BF2419",
	errorTint: "#FDECEA",
	backdropColor: "rgba(27, 25, 22, 0.5)",
	panelShadow: "0 3px 10px rgba(92, 74, 58, 0.07)",
};

export const DARK_PALETTE = {
	isDark: true,
	pageBackground: "#060B18",
	panelBackground: "#0D1424",
	fieldBackground: "#111827",
	primaryText: "#FFFFFF",
	secondaryText: "#8A9AB5",
	borderColor: "rgba(255, 255, 255, 0.07)",
	controlBorder: "#5B6C8A",
	trackColor: "#1F2D44",
	actionBackground: "#1A6BFF",
	actionForeground: "#FFFFFF",
	actionText: "#60A5FA",
	actionTint: "#0F2145",
	successColor: "#34D399",
	successTint: "#11282F",
	warningColor: "#F59E0B",
	warningTint: "#292521",
	errorColor: "#F87171",
	errorTint: "#281A28",
	backdropColor: "rgba(0, 0, 0, 0.65)",
	panelShadow: "0 3px 10px rgba(0, 0, 0, 0.25)",
};

/** Palette keys of the foreground and the tinted background for each semantic tone. */
export const TONES = {
	action: { foreground: "actionText", background: "actionTint" },
	success: { foreground: "successColor", background: "successTint" },
	warning: { foreground: "warningColor", background: "warningTint" },
	error: { foreground: "errorColor", background: "errorTint" },
	neutral: { foreground: "primaryText", background: "pageBackground" },
};
