import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderApp } from "../fakes/renderApp";

const setFontScale = (fontScale) =>
	act(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } }));

test("large text on a small phone takes the width of a row's icon", async () => {
	const countLanguageIcons = () =>
		screen.UNSAFE_queryAllByProps({ name: "language-outline" }).length;
	await renderApp({ screen: "Settings" });

	setFontScale(1);
	expect(countLanguageIcons()).toBeGreaterThan(0);

	setFontScale(2);
	expect(countLanguageIcons()).toBe(0);
	expect(screen.getByRole("button", { name: /^Language/ })).toBeOnTheScreen();
});
