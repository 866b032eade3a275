import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson } from "../../simulation";
import { selectCuePhotos } from "../../store/selectors";
import { readStoredState } from "../fakes/renderApp";
import { createScenario } from "../unit/support/cases";
import { reportLayout } from "./support/actions";
import { MANEUVER_ID, pressAndFlush, renderScreen, runInAct } from "./support/inCar";

const SPEED_WARNING = "Stop and park before using this mode";
const STREET_SPOT = { id: "street", name: "Outside the bakery", lengthMm: 5300 };

const startActivity = async (activityName, profile) => {
	const services = await renderScreen({ screen: "InCarSetup", profile });
	await pressAndFlush(/^Maneuver,/);
	await pressAndFlush(activityName);
	expect(screen.getByLabelText("Start")).toBeDisabled();
	await pressAndFlush(/My car is parked/);
	await waitFor(() => expect(screen.getByLabelText("Start")).toBeEnabled());
	await pressAndFlush("Start");
	return services;
};

const openMarkScreen = async () => {
	const services = await startActivity(/^Find my points/);
	for (const label of ["Find the first point", "I am in my seat", "Take photo"])
		await pressAndFlush(label);
	return services;
};

const saveNote = async (note) => {
	fireEvent.changeText(screen.getByLabelText("How will you remember this point?"), note);
	await pressAndFlush("Save");
};

test.each([
	[/^Find my points/, []],
	[/^Find my points/, ["Find the first point"]],
	[/^Find my points/, ["Find the first point", "I am in my seat", "Take photo"]],
	[/^Practice layout/, []],
	[/^My routine/, []],
])(
	"%s needs the safety checkbox, and after %j the speed warning leaves only Back",
	async (activityName, labels) => {
		const { motion } = await startActivity(activityName);
		for (const label of labels) await pressAndFlush(label);
		await runInAct(() => motion.emit("moving"));

		expect(screen.getByText(SPEED_WARNING)).toBeOnTheScreen();
		expect(screen.getByRole("button", { disabled: false })).toHaveAccessibleName("Back");
		expect(motion.requestPermission).toHaveBeenCalledTimes(1);
	},
);

test("a point counts as found only once its mark is stored", async () => {
	const services = await openMarkScreen();
	expect(screen.getByLabelText("Save")).toBeDisabled();
	for (const view of screen.UNSAFE_root.findAll(
		({ props }) => props.collapsable === false && props.onLayout,
	)) {
		reportLayout(view, { width: 400, height: 300 });
	}
	await pressAndFlush("Move the mark down");

	jest.spyOn(services.fileStore, "writeText").mockRejectedValueOnce(new Error("disk is full"));
	await pressAndFlush("Save");
	expect(screen.getByText("Mark your point")).toBeOnTheScreen();
	await pressAndFlush("Save");

	expect(screen.getByText(/^Points found: 1 of/)).toBeOnTheScreen();
	expect(selectCuePhotos(await readStoredState(services))).toMatchObject([
		{ mark: { xFraction: 0.5, yFraction: 0.51 } },
	]);
});

test("the user's words stay text, and too many get a message", async () => {
	await openMarkScreen();
	await pressAndFlush("My words");
	await saveNote("🚗".repeat(101));
	expect(screen.getByRole("alert")).toHaveTextContent(
		"That is too long. Use at most 100 characters.",
	);

	const note = "<b>$t(common.save) {{note}} $& 柱";
	await saveNote(note);
	expect(screen.getByText(`“${note}”`)).toBeOnTheScreen();
});

test("the cards rehearse a saved spot, and its photos carry its name", async () => {
	await startActivity(/^Outside the bakery/, { customSpots: [STREET_SPOT] });
	const stepCount = createLesson(createScenario({ customSpot: STREET_SPOT }), DEFAULT_CAR).plan
		.steps.length;
	expect(stepCount).toBeGreaterThan(createLesson(createScenario(), DEFAULT_CAR).plan.steps.length);
	expect(screen.getByText(`Step 1 of ${stepCount}`)).toBeOnTheScreen();

	for (const label of ["Photo", "Take photo", "Open your photo"]) await pressAndFlush(label);
	expect(screen.getByText(/^Step 1 · Outside the bakery/)).toBeOnTheScreen();
});

test("a saved spot that the car does not fit cannot be started", async () => {
	const profile = {
		customSpots: [{ ...STREET_SPOT, lengthMm: 4000 }],
		inCarChoices: { maneuverId: MANEUVER_ID, customSpotId: STREET_SPOT.id },
	};
	await renderScreen({ screen: "InCarSetup", profile });
	await pressAndFlush(/My car is parked/);
	expect(screen.getByLabelText("Start")).toBeDisabled();
	expect(await screen.findByText(/too (small|short)/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Start")).toBeDisabled();

	await pressAndFlush(/^Maneuver,/);
	await pressAndFlush("Angled");
	expect(screen.getByLabelText("Start")).toBeEnabled();
});

test("the layout card gives the size of the chosen road test in the user's units", async () => {
	await startActivity(/^Practice layout/, { units: "imperial" });
	await pressAndFlush(/^Spot or road test/);
	await pressAndFlush("Pennsylvania");

	expect(screen.getByText(`24' 0" long`)).toBeOnTheScreen();
	expect(screen.getByText(`8' 0" wide`)).toBeOnTheScreen();
});

test("the first card says that the car stays parked, and to tilt the mirror first", async () => {
	const { speech } = await startActivity(/^Rehearse the steps/);

	expect(screen.getByText("Rehearsal only: the car stays parked")).toBeOnTheScreen();
	expect(screen.getByText(/^First tilt the right mirror/)).toBeOnTheScreen();
	expect(speech.utterances[0].text).toMatch(/^This is a rehearsal, so keep the car parked/);
});
