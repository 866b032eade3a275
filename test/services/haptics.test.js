import { createHaptics } from "../../services/haptics";

jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	selectionAsync: jest.fn(async () => {}),
	impactAsync: jest.fn(async () => {}),
	notificationAsync: jest.fn(async () => {}),
}));

const Haptics = jest.requireMock("expo-haptics");

test.each([
	["selection", "selectionAsync", []],
	["lightImpact", "impactAsync", ["light"]],
	["mediumImpact", "impactAsync", ["medium"]],
	["heavyImpact", "impactAsync", ["heavy"]],
	["error", "notificationAsync", ["error"]],
])("playEffect(%s) calls %s", async (effectName, methodName, expectedArguments) => {
	await createHaptics().playEffect(effectName);

	expect(Haptics[methodName]).toHaveBeenLastCalledWith(...expectedArguments);
});

test("playEffect resolves when the device has no vibrator", async () => {
	Haptics.notificationAsync.mockRejectedValueOnce(new Error("Vibrator is not available"));

	await expect(createHaptics().playEffect("error")).resolves.toBeUndefined();
});
