import { act, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { TapGuardRoot } from "../../components/tapGuard/TapGuardRoot";
import { TAP_GUARD_DURATION_MS } from "../../components/tapGuard/tapGuardStore";
import { pressButton } from "./support/actions";

jest.useFakeTimers();

/** One button that takes the next of `labels` on each press. */
const SequenceButton = ({ labels, onPress }) => {
	const [index, setIndex] = useState(0);
	const handlePress = () => {
		onPress(labels[index]);
		setIndex(Math.min(index + 1, labels.length - 1));
	};
	return <ActionButton label={labels[index]} onPress={handlePress} />;
};

const findViewsWithProp = (name) =>
	screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props[name]);

const getOverlayStyles = () =>
	findViewsWithProp("onTouchCancel").map(({ props }) => StyleSheet.flatten(props.style));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

const tapAt = (pageX) => {
	const [root] = findViewsWithProp("onStartShouldSetResponderCapture");
	root.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY: 700 } });
	pressButton(/./);
};

/** Returns the array that collects the pressed labels. */
const renderSequence = (labels) => {
	const pressedLabels = [];
	render(
		<TapGuardRoot>
			<SequenceButton labels={labels} onPress={(label) => pressedLabels.push(label)} />
		</TapGuardRoot>,
	);
	advanceTime(TAP_GUARD_DURATION_MS);
	return pressedLabels;
};

test("a button takes every tap until its label changes, and again after the guard", () => {
	const pressedLabels = renderSequence(["Next", "Next", "Done"]);

	tapAt(100);
	expect(getOverlayStyles()).toEqual([]);
	tapAt(100);
	expect(getOverlayStyles()).toMatchObject([{ left: 100, top: 700 }]);
	advanceTime(TAP_GUARD_DURATION_MS - 1);
	tapAt(120);
	expect(pressedLabels).toEqual(["Next", "Next"]);

	advanceTime(1);
	expect(getOverlayStyles()).toEqual([]);
	tapAt(120);
	expect(pressedLabels).toEqual(["Next", "Next", "Done"]);
});

test.each([
	["a tap elsewhere", () => tapAt(140)],
	["a press without a touch", () => pressButton("Done")],
])("%s is not guarded", (_, pressAgain) => {
	const pressedLabels = renderSequence(["Next", "Done"]);
	tapAt(100);
	pressAgain();

	expect(pressedLabels).toEqual(["Next", "Done"]);
});

test("the overlay stays until a touch that began on it ends", () => {
	renderSequence(["Next", "Done"]);
	tapAt(100);
	const [{ props }] = findViewsWithProp("onTouchCancel");

	act(() => props.onTouchStart());
	advanceTime(TAP_GUARD_DURATION_MS);
	expect(getOverlayStyles()).toHaveLength(1);

	act(() => props.onTouchEnd({}));
	expect(getOverlayStyles()).toEqual([]);
});
