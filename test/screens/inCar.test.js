import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createI18n } from "../../locales";
import { createLesson, DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../simulation";
import { selectActiveCar } from "../../store/selectors";
import { describeStep } from "../../captions/stepCaptions";
import { createUnitFormat } from "../../utils/unitFormat";
import { createFakeServices } from "../fakes/createFakeServices";
import { readStoredState } from "../fakes/renderApp";
import { PHOTO_SUBJECT } from "../unit/support/cases";
import { setAppState } from "./support/actions";
import { MANEUVER_ID, pressAndFlush, renderCards, renderScreen, runInAct } from "./support/inCar";

const SPEED_WARNING = "Stop and park before using this mode";

beforeEach(() => AppState.addEventListener.mockClear());

describe("In-car mode", () => {
	test("asks for the safety checkbox on every entry", async () => {
		await renderScreen({ screen: "InCarSetup" });
		expect(screen.getByLabelText("Start")).toBeDisabled();

		await pressAndFlush(/My car is parked/);
		await pressAndFlush("Start");
		expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();

		await pressAndFlush("Back");
		expect(screen.getByLabelText("Start")).toBeDisabled();
	});

	test("folds the maneuver and the voice switches into one row each", async () => {
		await renderScreen({ screen: "InCarSetup" });
		expect(screen.getAllByRole("radio")).toHaveLength(4);
		expect(screen.queryByRole("switch")).toBeNull();

		await pressAndFlush("Voice, Voice commands are off");
		await runInAct(() => fireEvent(screen.getByLabelText("Voice commands"), "valueChange", true));
		await pressAndFlush("Close");

		expect(screen.getByText("Voice commands are on")).toBeOnTheScreen();
	});

	test("shows and speaks the lesson's steps for the active car and seat", async () => {
		const seat = { ...DEFAULT_SEAT, wheelSide: "right", positionStep: 2 };
		const services = await renderCards({ seat, language: "de" }, { spotSize: "tight" });
		const car = selectActiveCar(await readStoredState(services));
		const scenario = {
			...DEFAULT_SCENARIO,
			maneuverId: MANEUVER_ID,
			spotSize: "tight",
			aid: "guidelines",
		};
		const { layout, plan } = createLesson(scenario, car, seat);
		const { t } = createI18n("de");

		for (const step of plan.steps) {
			const expected = describeStep(step, layout, { t, ...createUnitFormat(t, "metric") });
			expect(screen.getByText(expected.caption)).toBeOnTheScreen();
			expect(services.speech.utterances[step.index]).toEqual({
				text: expect.stringContaining(expected.spokenText),
				language: "de",
			});
			await pressAndFlush("Weiter");
		}
		await pressAndFlush("Von vorn beginnen");
		expect(screen.getByText(`Schritt 1 von ${plan.steps.length}`)).toBeOnTheScreen();
		expect(services.voiceInput.requestPermission).not.toHaveBeenCalled();
	});

	test("listens only between readings and moves one step for each command", async () => {
		const { speech, voiceInput } = await renderCards({ voiceCommandsOn: true });
		expect(voiceInput.isListening()).toBe(false);

		await runInAct(speech.finish);
		await runInAct(() => voiceInput.emitCommand("next"));
		expect(screen.getByText(/^Step 2 of/)).toBeOnTheScreen();
		expect([speech.isSpeaking(), voiceInput.isListening()]).toEqual([true, false]);

		await runInAct(speech.finish);
		await runInAct(() => voiceInput.emitCommand("repeat"));
		expect(speech.utterances).toHaveLength(3);
		expect(speech.utterances[2]).toEqual(speech.utterances[1]);
	});

	test("keeps the cards and the taps when the voice, the microphone and the location fail", async () => {
		const { motion, speech, voiceInput } = await renderCards({ voiceCommandsOn: true });
		await runInAct(() => speech.finish("noVoice"));
		await runInAct(() => voiceInput.emitError("refused"));
		await runInAct(() => motion.emit("unknown"));
		await pressAndFlush("Next");

		for (const text of [
			/no English voice/,
			/No microphone access/,
			/speed is unknown/,
			/^Step 2 of/,
		]) {
			expect(screen.getByText(text)).toBeOnTheScreen();
		}

		await pressAndFlush("Close");
		await pressAndFlush("Next");
		expect(screen.queryByText(/speed is unknown/)).toBeNull();
	});

	test("remembers the maneuver and the spot size after a restart, but not the checkbox", async () => {
		const services = await renderScreen({ screen: "InCarSetup" });
		for (const label of [/^Maneuver,/, /^Angled/, /^Left/, /^Tight/, /My car is parked/])
			await pressAndFlush(label);
		await waitFor(async () =>
			expect((await readStoredState(services)).profile.inCarChoices).toEqual({
				maneuverId: "angled-left",
				spotSize: "tight",
			}),
		);
		screen.unmount();
		await renderScreen({ screen: "InCarSetup", services });

		await pressAndFlush(/^Maneuver, Angled, left\sTight spot$/);
		for (const name of [/^Angled/, /^Left/, /^Tight/])
			expect(screen.getByRole("radio", { name })).toBeChecked();
		expect(screen.getByRole("checkbox")).not.toBeChecked();
	});

	test("speaks after the lead-in tone, and not at all when a warning comes first", async () => {
		const { leadInTone, motion, speech } = await renderCards();
		let finishTone;
		leadInTone.play.mockImplementation(() => new Promise((resolve) => (finishTone = resolve)));
		await pressAndFlush("Next");
		expect(speech.isSpeaking()).toBe(false);
		await runInAct(finishTone);
		expect(speech.isSpeaking()).toBe(true);

		await pressAndFlush("Repeat");
		await runInAct(() => motion.emit("moving"));
		await runInAct(finishTone);
		expect(speech.utterances).toHaveLength(2);
	});

	test("says that the voice and the commands are off, and turns them on from the card", async () => {
		const { leadInTone, speech, voiceInput } = await renderCards({ voiceOn: false });
		expect(screen.getByText("Coach voice is off")).toBeOnTheScreen();
		expect(screen.getByText("Voice commands are off")).toBeOnTheScreen();
		expect(leadInTone.play).not.toHaveBeenCalled();

		await pressAndFlush(/Voice settings$/);
		expect(screen.getByText(/speech service may process the audio/)).toBeOnTheScreen();
		for (const label of ["Coach voice", "Voice commands"]) {
			await runInAct(() => fireEvent(screen.getByLabelText(label), "valueChange", true));
		}
		expect(speech.isSpeaking()).toBe(true);
		await runInAct(speech.finish);
		expect(voiceInput.requestPermission).toHaveBeenCalledTimes(1);
		expect(voiceInput.isListening()).toBe(true);
	});

	test("listens again at the next card after a failure, and then removes the notice", async () => {
		const { speech, voiceInput } = await renderCards({ voiceCommandsOn: true });
		await runInAct(speech.finish);
		await runInAct(() => voiceInput.emitError("failed"));
		await pressAndFlush("Next");
		await runInAct(speech.finish);
		expect(screen.getByText(/not available right now/)).toBeOnTheScreen();

		await runInAct(voiceInput.emitReady);
		await runInAct(() => voiceInput.emitCommand("restart"));
		expect(screen.queryByText(/not available right now/)).toBeNull();
		expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
	});

	test("a closed offline notice returns only when the connection is lost again", async () => {
		const { network } = await renderCards({ voiceCommandsOn: true });
		await runInAct(() => network.emit(false));
		for (const label of ["Close", "Photo", "Back"]) await pressAndFlush(label);
		await runInAct(() => network.emit(false));
		expect(screen.queryByText(/need a connection/)).toBeNull();

		await runInAct(() => network.emit(true));
		await runInAct(() => network.emit(false));
		expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
	});
});

describe("the speed check", () => {
	const switchApps = async (motion) => {
		motion.initialStatus = null;
		await setAppState("background");
		await setAppState("active");
	};

	test("stops the voice above walking speed and resumes it only on a tap", async () => {
		const { motion, speech, voiceInput } = await renderCards({ voiceCommandsOn: true });
		await runInAct(() => motion.emit("moving"));
		expect(screen.getByLabelText("I am parked")).toBeDisabled();

		await runInAct(() => motion.emit("parked"));
		expect(screen.getByText(SPEED_WARNING)).toBeOnTheScreen();
		expect([speech.isSpeaking(), voiceInput.isListening()]).toEqual([false, false]);

		await pressAndFlush("I am parked");
		expect(screen.queryByText(SPEED_WARNING)).toBeNull();
		expect(speech.utterances).toEqual([speech.utterances[0], speech.utterances[0]]);
	});

	test("only evidence of standing ends a warning, also after a switch to another app", async () => {
		const { motion } = await renderCards();
		await runInAct(() => motion.emit("moving"));
		await switchApps(motion);
		expect(screen.getByLabelText("I am parked")).toBeDisabled();
		for (const status of ["slow", "moving", "unknown"]) {
			await runInAct(() => motion.emit(status));
			expect(screen.getByLabelText("I am parked")).toBeDisabled();
		}

		await runInAct(() => motion.emit("parked"));
		expect(screen.getByLabelText("I am parked")).toBeEnabled();
	});

	test("without a signal, the way out of a warning leads through the safety checkbox", async () => {
		const { motion, speech } = await renderCards();
		await runInAct(() => motion.emit("moving"));
		await runInAct(() => motion.emit("unknown"));
		motion.initialStatus = "unknown";
		for (const label of ["Leave this mode", /^In-car/, /My car is parked/, "Start"])
			await pressAndFlush(label);

		expect(screen.queryByText(SPEED_WARNING)).toBeNull();
		expect(speech.isSpeaking()).toBe(true);
	});

	test("the coach waits for a new result after a switch to another app", async () => {
		const { motion, speech } = await renderCards();
		await switchApps(motion);
		expect(screen.getByText(/^Checking that the car/)).toBeOnTheScreen();
		expect(speech.isSpeaking()).toBe(false);

		await runInAct(() => motion.emit("parked"));
		expect(speech.isSpeaking()).toBe(true);
	});

	test.each([
		["camera", ["Photo"], "Take photo"],
		["photo", ["Photo", "Take photo", "Open your photo"], "Retake"],
	])("a warning covers the %s screen and stays after Back", async (_, labels, controlLabel) => {
		const { motion } = await renderCards();
		for (const label of labels) await pressAndFlush(label);
		expect(screen.getByLabelText(controlLabel)).toBeEnabled();

		await runInAct(() => motion.emit("moving"));
		expect(screen.getByText(SPEED_WARNING)).toBeOnTheScreen();
		expect(screen.queryByLabelText(controlLabel)).toBeNull();
		expect(screen.queryByText(/Hold the phone/)).toBeNull();

		await pressAndFlush("Back");
		expect(screen.getByLabelText("I am parked")).toBeDisabled();
	});

	test("the camera runs it without the cards, and first says to stop and secure the car", async () => {
		const motion = Object.assign(createFakeServices().motion, { initialStatus: null });
		const params = { subject: PHOTO_SUBJECT };
		await renderScreen({ screen: "CueCapture", params, services: { motion } });
		expect(screen.getByLabelText("Take photo")).toBeDisabled();
		expect(screen.queryByText(/Hold the phone/)).toBeNull();

		await runInAct(() => motion.emit("parked"));
		expect(screen.getByLabelText("Take photo")).toBeEnabled();
		const texts = screen.getAllByText(
			/stop the car and secure it|Drive forward until|Hold the phone/,
		);
		expect(texts).toHaveLength(3);
		expect(texts[0]).toHaveTextContent(/^First stop the car/);
	});

	test("holds the screen, the sensors and the microphone only while the mode is in front", async () => {
		const { keepAwake, leadInTone, motion, voiceInput } = await renderCards({
			voiceOn: false,
			voiceCommandsOn: true,
		});
		const getUsage = () => [keepAwake.isHeld(), motion.isWatching(), voiceInput.isListening()];

		await setAppState("background");
		expect(getUsage()).toEqual([false, false, false]);
		await setAppState("active");
		expect(getUsage()).toEqual([true, true, true]);
		await pressAndFlush("Photo");
		expect(getUsage()).toEqual([true, true, false]);
		await pressAndFlush("Back");
		await pressAndFlush("Back");
		expect(getUsage()).toEqual([false, false, false]);
		expect(leadInTone.isHeld()).toBe(false);
		expect(motion.requestPermission).toHaveBeenCalledTimes(1);
	});
});
