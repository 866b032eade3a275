import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderApp } from "../fakes/renderApp";

test.each([
	[320, 568],
	[844, 390],
])("large text takes the width of a row's icon at %i × %i", async (width, height) => {
	const setFontScale = (fontScale) =>
		act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale } }));
	const countLanguageIcons = () =>
		screen.UNSAFE_queryAllByProps({ name: "language-outline" }).length;
	await renderApp({ screen: "Settings" });

	setFontScale(1);
	expect(countLanguageIcons()).toBeGreaterThan(0);

	setFontScale(2);
	expect(countLanguageIcons()).toBe(0);
	expect(screen.getByRole("button", { name: /^Language/ })).toBeOnTheScreen();
});

test("large text breaks a long German word at its joint, and its label stays whole", async () => {
	Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
	await renderApp({ screen: "Settings", profile: { language: "de" } });
	const text = screen.getByText("Sicherheits\u00adhinweis");

	expect(text).toHaveProp("accessibilityLabel", "Sicherheitshinweis");
	expect(text).toHaveProp("android_hyphenationFrequency", "normal");
});
