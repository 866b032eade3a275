import { fireEvent, screen } from "@testing-library/react-native";
import { finishAttempt } from "../../store/attemptThunks";
import { renderApp } from "../fakes/renderApp";
import { createCompactLesson } from "../unit/support/attempts";
import { drivePlan } from "../unit/support/driving";

jest.mock("../../scene/SeatComparison", () => ({ SeatComparison: () => null }));

const REVIEW_ROUTE = { screen: "Review", params: { attemptId: "attempt" } };

const renderPassedReview = async (profile) => {
	const result = drivePlan(createCompactLesson());
	const startedAt = new Date(0).toISOString();
	const view = await renderApp({
		...REVIEW_ROUTE,
		profile,
		prepareStore: (store) =>
			store.dispatch(finishAttempt({ attemptId: "attempt", startedAt, result })),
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

test("the replay starts by itself, and can be paused and resumed", async () => {
	await renderPassedReview();
	fireEvent.press(screen.getByLabelText("Pause the replay"));
	fireEvent.press(screen.getByLabelText("Play the replay"));

	expect(screen.getByLabelText("Pause the replay")).toBeOnTheScreen();
});

test("a missing attempt file shows a message", async () => {
	await renderApp(REVIEW_ROUTE);

	expect(
		await screen.findByText("This review is not available", {}, { timeout: 30_000 }),
	).toBeOnTheScreen();
});
