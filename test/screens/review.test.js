import { fireEvent, screen } from "@testing-library/react-native";
import { createAttemptSimulation } from "../../simulation/attempt";
import { finishAttempt } from "../../store/attemptThunks";
import { renderApp } from "../fakes/renderApp";
import { createFakeStorageServices } from "../fakes/storageServices";
import { startAttempt } from "../unit/support/attempts";
import { createSampleLesson } from "../unit/support/cases";
import { drivePlan, followCoach } from "../unit/support/driving";
import { driveWithMistakes } from "../unit/support/mistakes";
import FORMAT_1 from "../unit/support/storageFormat1.json";

jest.mock("../../scene/SeatComparison", () => ({ SeatComparison: () => null }));

const REVIEW_ROUTE = { screen: "Review", params: { attemptId: "attempt" } };

const saveResult = (result) => (store) =>
	store.dispatch(
		finishAttempt({ attemptId: "attempt", startedAt: new Date(0).toISOString(), result }),
	);

const renderPassedReview = async (profile) => {
	const view = await renderApp({
		...REVIEW_ROUTE,
		profile,
		prepareStore: saveResult(drivePlan(createSampleLesson())),
	});
	await screen.findByText("Well done", {}, { timeout: 30_000 });
	return view;
};

test("the review of the fourth pass uses the user's units and requests no rating", async () => {
	const { services } = await renderPassedReview({ units: "imperial", successfulParks: 3 });

	expect(screen.getByLabelText(/^Curb: \d+\sin, 4–12\sin, Pass$/)).toBeOnTheScreen();
	expect(services.ratingPrompt.request).not.toHaveBeenCalled();
});

test("the review of the sixth pass requests no second rating", async () => {
	const { services } = await renderPassedReview({ successfulParks: 5, ratingAsked: true });

	expect(services.ratingPrompt.request).not.toHaveBeenCalled();
});

test("the footer of a Guided pass offers Retry and the next level", async () => {
	const result = { ...drivePlan(createSampleLesson()), level: "guided" };
	await renderApp({ ...REVIEW_ROUTE, prepareStore: saveResult(result) });
	await screen.findByText("Well done");
	const [retryButton, nextButton] = screen.getAllByRole("button").slice(-2);

	expect(retryButton).toHaveAccessibleName("Retry");
	expect(nextButton).toHaveAccessibleName("Next level: Cues");
});

test("the replay starts by itself, and can be paused and resumed", async () => {
	await renderPassedReview();
	fireEvent.press(screen.getByLabelText("Pause the replay"));
	fireEvent.press(screen.getByLabelText("Play the replay"));

	expect(screen.getByLabelText("Pause the replay")).toBeOnTheScreen();
});

test("the review says why the turns after a recovery have no timing", async () => {
	const simulation = startAttempt("guided");
	followCoach(simulation, { getTurnErrorM: (turnIndex) => (turnIndex === 0 ? -0.4 : 0) });
	await renderApp({
		...REVIEW_ROUTE,
		profile: { units: "metric" },
		prepareStore: saveResult(simulation.finish()),
	});

	expect(await screen.findByText(/^Turns are timed as long as/)).toBeOnTheScreen();
	expect(screen.getByLabelText(/^Step 2, then full right: 40\scm early$/)).toBeEnabled();
	expect(screen.getByLabelText("Step 3, then straight: Not timed")).toBeDisabled();
});

test("the card, the timing list and the seat views name the same step", async () => {
	await renderApp({
		...REVIEW_ROUTE,
		profile: { units: "metric" },
		prepareStore: saveResult(driveWithMistakes(createSampleLesson(), { errorsM: { 3: -0.25 } })),
	});

	expect(await screen.findByText("Step 4: wait longer to turn")).toBeOnTheScreen();
	expect(
		screen.getByLabelText(/^Step 4, then full left: In range, but 25\scm early$/),
	).toBeOnTheScreen();
	expect(screen.getByText("End of step 4 from your seat")).toBeOnTheScreen();
});

test("the history marks an attempt from Retry from here as practice", async () => {
	const simulation = createAttemptSimulation({
		lesson: createSampleLesson(),
		level: "guided",
		resumePoint: { stepIndex: 2 },
	});
	followCoach(simulation);
	await renderApp({ screen: "Progress", prepareStore: saveResult(simulation.finish()) });

	expect(await screen.findByLabelText(/, Passed, Practice, /)).toHaveTextContent(/Practice/);
});

test("the history of format version 1 has the figures and the car of each attempt", async () => {
	await renderApp({ screen: "Progress", services: createFakeStorageServices(FORMAT_1) });

	expect(
		await screen.findByLabelText(
			/, Mazda CX-30, Not passed, 0\.0° · 27\sin off center · 1\smove, /,
		),
	).toBeOnTheScreen();
});

test.each([
	["seed-0", "Passed", "Off center: 0 in, up to 8 in, Pass", 0],
	["seed-1", "Not passed yet", "Off center: 27 in, up to 8 in, Fail", 1],
])(
	"attempt %s of format version 1 opens as %s",
	async (attemptId, expectedTitle, expectedTile, noticeCount) => {
		await renderApp({
			screen: "Review",
			params: { attemptId },
			services: createFakeStorageServices(FORMAT_1),
		});

		expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
		expect(screen.getByText(/^Perpendicular, right, backing in\sJan \d, 2027/)).toBeOnTheScreen();
		expect(screen.getByText(/ · Roomy spot · Mazda CX-30$/)).toBeOnTheScreen();
		for (const label of [
			"Angle: 0.0°, within ±4°, Pass",
			expectedTile,
			"Move: 1, ideal: 1, Pass",
		]) {
			expect(screen.getByLabelText(label)).toBeOnTheScreen();
		}
		expect(screen.queryAllByText(/not completely inside the spot/)).toHaveLength(noticeCount);
		expect(screen.getByText("Turn timing")).toBeOnTheScreen();
		// A renamed identifier in a stored plan would appear as a translation key.
		expect(screen.queryByText(/\b(lesson|review|diagnosis|contact)\.\w|undefined|NaN/)).toBeNull();
	},
);

test("a missing attempt file shows a message", async () => {
	await renderApp(REVIEW_ROUTE);

	expect(
		await screen.findByText("This review is not available", {}, { timeout: 30_000 }),
	).toBeOnTheScreen();
});
