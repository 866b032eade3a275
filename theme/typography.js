import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";

export const FONT_ASSETS = {
	Inter_400Regular,
	Inter_600SemiBold,
	Inter_700Bold,
	Inter_800ExtraBold,
};

export const TEXT_STYLES = {
	title: { fontFamily: "Inter_800ExtraBold", fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
	header: { fontFamily: "Inter_800ExtraBold", fontSize: 20, lineHeight: 25, letterSpacing: -0.4 },
	section: { fontFamily: "Inter_700Bold", fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
	button: { fontFamily: "Inter_600SemiBold", fontSize: 16, lineHeight: 20 },
	bodyStrong: { fontFamily: "Inter_700Bold", fontSize: 15, lineHeight: 20 },
	body: { fontFamily: "Inter_400Regular", fontSize: 15, lineHeight: 21 },
	secondaryStrong: { fontFamily: "Inter_600SemiBold", fontSize: 13, lineHeight: 18 },
	secondary: { fontFamily: "Inter_400Regular", fontSize: 13, lineHeight: 18 },
	label: {
		fontFamily: "Inter_700Bold",
		fontSize: 11,
		lineHeight: 15,
		letterSpacing: 0.8,
		textTransform: "uppercase",
	},
};
