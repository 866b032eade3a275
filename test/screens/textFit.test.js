import { act, renderHook } from "@testing-library/react-native";
import { useTextFit } from "../../components/inCar/useTextFit";

const reportLayout = (result, { contentHeight, height }) =>
	act(() => {
		const { onContentSizeChange, onLayout } = result.current.scrollViewProps;
		onContentSizeChange(358, contentHeight);
		onLayout({ nativeEvent: { layout: { height } } });
		return new Promise(requestAnimationFrame);
	});

test("a card's text shrinks only while it overflows, and the next card starts at full size", async () => {
	const { result, rerender } = renderHook(useTextFit, { initialProps: 0 });

	await reportLayout(result, { contentHeight: 560, height: 500 });
	const { textScale } = result.current;
	expect(textScale).toBeLessThan(1);

	await reportLayout(result, { contentHeight: 500, height: 500 });
	expect(result.current.textScale).toBe(textScale);

	rerender(1);
	expect(result.current.textScale).toBe(1);
});

test("a card's text keeps its size when the screen is uncovered or rotated", async () => {
	const { result } = renderHook(useTextFit, { initialProps: 0 });
	for (const height of [0, 280, 500]) await reportLayout(result, { contentHeight: height, height });

	expect(result.current.textScale).toBe(1);
});

test.each([
	[630, 1],
	[640, 0.87],
])(
	"with 130 pt of overflow allowed, %i pt in a viewport of 500 pt scale the text by %f",
	async (contentHeight, expectedScale) => {
		const { result } = renderHook(() => useTextFit(0, 130));

		await reportLayout(result, { contentHeight, height: 500 });

		expect(result.current.textScale).toBe(expectedScale);
	},
);
