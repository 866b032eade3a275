import {
	impactAsync,
	ImpactFeedbackStyle,
	notificationAsync,
	NotificationFeedbackType,
	selectionAsync,
} from "expo-haptics";

const EFFECTS = {
	selection: () => selectionAsync(),
	lightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
	mediumImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
	heavyImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const createHaptics = () => ({
	/** Never rejects: each effect repeats something visible, so a missing vibrator is no error. */
	playEffect: (effectName) => EFFECTS[effectName]().catch(() => {}),
});
