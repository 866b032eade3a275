import { screen } from "@testing-library/react-native";
import { Dimensions, ScrollView, StyleSheet } from "react-native";
import { MANEUVER_ID, renderScreen } from "./support/inCar";

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

test("without a footer, the text below a preview takes focus and ends above the home bar", async () => {
	// renderApp mocks this module, so it must load first.
	require("react-native-safe-area-context").useSafeAreaInsets.mockReturnValue(INSETS);
	Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
	await renderScreen({ screen: "PracticeLayout", params: { maneuverId: MANEUVER_ID } });
	const { tabIndex, contentContainerStyle } = screen.UNSAFE_getAllByType(ScrollView).at(-1).props;

	expect(tabIndex).toBe(0);
	expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(INSETS.bottom);
});
