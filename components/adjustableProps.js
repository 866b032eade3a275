const STEP_DIRECTIONS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_DIRECTIONS).map((name) => ({ name }));

/** Returns the View props with which a screen reader adjusts a control through `onStep(±1)`. */
export const getAdjustableProps = (onStep) => ({
	accessible: true,
	// iOS derives no adjustable trait from role="slider".
	accessibilityRole: "adjustable",
	accessibilityActions: ACCESSIBILITY_ACTIONS,
	tabIndex: 0,
	onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
		if (actionName in STEP_DIRECTIONS) onStep(STEP_DIRECTIONS[actionName]);
	},
});
