import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createI18n } from "../../locales";
import { createLesson, DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../simulation";
import { saveCuePhoto } from "../../store/cuePhotoThunks";
import { selectActiveCar } from "../../store/selectors";
import { describeStep } from "../../captions/stepCaptions";
import { createUnitFormat } from "../../utils/unitFormat";
import { createFakeServices } from "../fakes/createFakeServices";
import { readStoredState, renderApp } from "../fakes/renderApp";
import { PHOTO_SUBJECT } from "../unit/support/cases";
import { pressLabel, setAppState } from "./support/actions";

const MANEUVER_ID = "parallel-right-three";
const SPEED_WARNING = "Stop and park before using this mode";

const runInAct = (callback) => act(async () => callback());
const pressAndFlush = (label) => runInAct(() => pressLabel(label));

const renderScreen = async (options) => {
	const { services } = await renderApp(options);
	await runInAct(() => {});
	return services;
};

const renderCards = (profile, params) =>
	renderScreen({ screen: "InCar", params: { maneuverId: MANEUVER_ID, ...params }, profile });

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

	test("shows and speaks the lesson's steps for the active car and seat", async () => {
		const seat = { ...DEFAULT_SEAT, wheelSide: "right", positionStep: 2 };
		const services = await renderCards({ seat, language: "de" }, { spotSize: "tight" });
		const car = selectActiveCar(await readStoredState(services));
		const scenario = { ...DEFAULT_SCENARIO, maneuverId: MANEUVER_ID, spotSize: "tight" };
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

	test("holds the screen, the sensors and the microphone only while it is in front", async () => {
		const { keepAwake, motion, voiceInput } = await renderCards({
			voiceOn: false,
			voiceCommandsOn: true,
		});
		const getUsage = () => [keepAwake.isHeld(), motion.isWatching(), voiceInput.isListening()];

		await setAppState("background");
		expect(getUsage()).toEqual([false, false, false]);
		await setAppState("active");
		expect(getUsage()).toEqual([true, true, true]);
		await pressAndFlush("Photo");
		expect(getUsage()).toEqual([false, false, false]);
	});
});

describe("My Cues", () => {
	const savePhotos = (photos) => async (store) => {
		for (const photo of photos) {
			const defaults = {
				...PHOTO_SUBJECT,
				sourceUri: "file:///cache/old.jpg",
			};
			await store.dispatch(saveCuePhoto({ ...defaults, ...photo }));
		}
	};

	const openPhoto = async () => {
		const prepareStore = savePhotos([{ label: "Mirror" }]);
		const services = await renderScreen({ screen: "MyCues", prepareStore });
		await pressAndFlush(/^Mirror,/);
		return services;
	};

	const getPhotoContents = ({ files }) =>
		[...files].filter(([path]) => path.endsWith(".jpg")).map(([, content]) => content);

	test("groups photos by maneuver and step, and mounts only the first rows of 200", async () => {
		const photos = [
			...Array(198).fill({ maneuverId: "angled-left", label: "Label C" }),
			{ stepIndex: 2, label: "Label B" },
			{ stepIndex: 0, label: "Label A" },
		];
		await renderScreen({ screen: "MyCues", prepareStore: savePhotos(photos) });

		const texts = screen
			.getAllByText(/^(Label|Step|Parallel,|Angled,) /)
			.map(({ props }) => props.children);
		expect(texts.slice(0, 8).join(" | ")).toBe(
			"Parallel, right, three moves | Step 1 · Roomy spot | Label A | Step 3 · Roomy spot | Label B | Angled, left | Step 1 · Roomy spot | Label C",
		);
		expect(texts.length).toBeLessThan(30);
	});

	test("a photo of a reference point that the lesson no longer has says so", async () => {
		await openPhoto();

		expect(screen.getByText(/^You took this with another car or seat/)).toBeOnTheScreen();
	});

	test("a label takes any script up to 60 characters", async () => {
		await openPhoto();
		await pressAndFlush("Rename");
		for (const text of ["  ", "🚗".repeat(61)]) {
			fireEvent.changeText(screen.getByLabelText("Name"), text);
			await pressAndFlush("Save");
			expect(screen.getByRole("alert")).toHaveTextContent("Use 1 to 60 characters.");
		}

		const label = `鏡 مرآة ${"🚗".repeat(53)}`;
		fireEvent.changeText(screen.getByLabelText("Name"), label);
		await pressAndFlush("Save");
		expect(screen.getByText(label)).toBeOnTheScreen();
	});

	test("a retake replaces the file only when it succeeds, and a delete removes it", async () => {
		const { camera, fileStore } = await openPhoto();
		camera.takePhoto.mockRejectedValueOnce(new Error("capture failed"));
		jest.spyOn(fileStore, "importFile").mockRejectedValueOnce(new Error("disk is full"));
		await pressAndFlush("Retake");

		await pressAndFlush("Take photo");
		expect(screen.getByText("The camera took no photo. Try again.")).toBeOnTheScreen();
		await pressAndFlush("Take photo");
		expect(getPhotoContents(fileStore)).toEqual(["file:///cache/old.jpg"]);
		await pressAndFlush("Take photo");
		expect(getPhotoContents(fileStore)).toEqual(["file:///cache/photo.jpg"]);

		await pressAndFlush("Delete");
		await pressAndFlush("Delete");
		expect(getPhotoContents(fileStore)).toEqual([]);
	});

	test("a blocked camera links to the system settings and is checked again on return", async () => {
		const camera = Object.assign(createFakeServices().camera, { permission: "blocked" });
		const { systemSettings } = await renderScreen({ screen: "MyCues", services: { camera } });
		await pressAndFlush("Open settings");
		expect(systemSettings.open).toHaveBeenCalledTimes(1);

		await setAppState("background");
		camera.permission = "granted";
		await setAppState("active");
		expect(screen.queryByText("Camera access is off")).toBeNull();
	});
});

test("the error boundary reports a render error and leads back to Home", async () => {
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	const { crashReporter } = await renderCards({}, { maneuverId: "unknown" });
	consoleError.mockRestore();
	expect(crashReporter.errors).toEqual([expect.any(RangeError)]);

	await pressAndFlush("Back to Home");
	await waitFor(() => expect(screen.getByLabelText("My Cues")).toBeOnTheScreen());
});
