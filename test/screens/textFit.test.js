import { act, renderHook } from "@testing-library/react-native";
import { useTextFit } from "../../components/inCar/useTextFit";

test("a card's text shrinks only while it overflows, and the next card starts at full size", () => {
	const { result, rerender } = renderHook(useTextFit, { initialProps: 0 });
	const reportContentHeight = (height) =>
		act(() => result.current.scrollViewProps.onContentSizeChange(358, height));
	act(() => result.current.scrollViewProps.onLayout({ nativeEvent: { layout: { height: 500 } } }));

	reportContentHeight(560);
	const { textScale } = result.current;
	expect(textScale).toBeLessThan(1);

	reportContentHeight(500);
	expect(result.current.textScale).toBe(textScale);

	rerender(1);
	expect(result.current.textScale).toBe(1);
});

test("a card's text keeps its size when the screen is covered and uncovered", () => {
	const { result } = renderHook(useTextFit, { initialProps: 0 });
	act(() => result.current.scrollViewProps.onLayout({ nativeEvent: { layout: { height: 0 } } }));
	act(() => result.current.scrollViewProps.onContentSizeChange(358, 500));

	expect(result.current.textScale).toBe(1);
});
