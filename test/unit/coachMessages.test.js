import { getGuidedMessage } from "../../captions/coachMessages";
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
	["release", "wrongGear", null, "That was the wrong gear."],
	["prepare", "partialLock", "continue", "The wheel wasn't turned all the way."],
	["prepare", null, "continue", "No problem, we'll adjust from here."],
	["prepare", "wrongWay", "restart", "It won't work from here. Let's line up and start again."],
])(
	"%s after mistake %s with recovery %s begins with %j",
	(instruction, mistake, recovery, expectedIntro) => {
		const snapshot = { instruction, mistake, recovery, step: { wheel: "fullLeft" } };

		expect(getGuidedMessage(t, snapshot, {}).intro).toBe(expectedIntro);
	},
);

test.each([
	["car", "drive", "Ease forward to get clear."],
	["curb", "reverse", "Ease back to get clear."],
	["cyclist", "drive", "Wait until the way is clear."],
])("a contact with %s and backOffGear %s advises %j", (target, backOffGear, expectedText) => {
	expect(describeContactExit(t, { target, backOffGear })).toBe(expectedText);
});
