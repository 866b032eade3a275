import { getDemoMessage, getGuidedMessage } from "../../captions/coachMessages";
import { createI18n } from "../../locales";
import { describeContactExit } from "../../captions/contactText";

const { t } = createI18n("en");

test("an unwind shows the direction to the target mark without changing what is spoken", () => {
	const messages = [null, "left", "right"].map((needsWheel) =>
		getGuidedMessage(
			t,
			{ instruction: "drive", step: { wheel: "unwind" }, needsWheel },
			{ spokenCaption: "Creep forward." },
		),
	);

	expect(messages.map(({ detail }) => detail)).toEqual([
		"Keep the blue arc on the amber dot.",
		"Drag the wheel left, to the amber dot.",
		"Drag the wheel right, to the amber dot.",
	]);
	expect(new Set(messages.map(({ spokenText }) => spokenText)).size).toBe(1);
});

test.each([
	["release", "wrongGear", null, /^That was the wrong gear\.$/],
	["release", "wrongGear", "car", /^That was the wrong gear\. .* parked car\.$/],
	["prepare", "partialLock", null, /^The wheel wasn't turned all the way\.$/],
])(
	"%s after mistake %s with nearTarget %s begins with %s",
	(instruction, mistake, nearTarget, expectedIntro) => {
		const snapshot = { instruction, mistake, nearTarget, step: { wheel: "fullLeft" } };

		expect(getGuidedMessage(t, snapshot, {}).intro).toMatch(expectedIntro);
	},
);

test.each([
	[null, "success"],
	["collision", "warning"],
])("the last message after failure %s has the tone %s", (failure, expectedTone) => {
	expect(getGuidedMessage(t, { instruction: "finish", failure }).tone).toBe(expectedTone);
});

test.each([
	["car", "drive", "Ease forward to get clear."],
	["curb", "reverse", "Ease back to get clear."],
	["cyclist", "drive", "Wait until the way is clear."],
])("a contact with %s and backOffGear %s advises %j", (target, backOffGear, expectedText) => {
	expect(describeContactExit(t, { target, backOffGear })).toBe(expectedText);
});

test.each([
	["paused", false, "Camera.", "Camera. Why."],
	["playing", false, "Camera.", "Stop."],
	["paused", true, "Camera.", "Camera."],
	["paused", true, null, "Why."],
	["playing", true, "Camera.", "Stop."],
])(
	"a %s Demo with isBrief %s and cameraHint %j has the detail %j",
	(status, isBrief, cameraHint, expectedDetail) => {
		const description = { cameraHint, stopRule: "Stop.", explanation: "Why." };

		expect(getDemoMessage(t, { status, checkIds: [] }, description, { isBrief }).detail).toBe(
			expectedDetail,
		);
	},
);
