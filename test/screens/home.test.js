import { act, screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";
import { DEFAULT_SCENARIO, FAMILIES } from "../../simulation";
import { LEVELS } from "../../simulation/scenario";
import { finishAttempt } from "../../store/attemptThunks";
import { lessonOpened } from "../../store/profileSlice";
import { renderApp } from "../fakes/renderApp";
import { createResult } from "../unit/support/results";
import { getButton, pressButton } from "./support/actions";

const mockEvents = [];

jest.mock("../../scene/SceneCanvas", () => ({ SceneCanvas: "SceneCanvas" }));
jest.mock("three", () => {
	mockEvents.push("three");
	return jest.requireActual("three");
});
jest.mock("../../catalog/carCatalog", () => {
	mockEvents.push("catalog");
	return jest.requireActual("../../catalog/carCatalog");
});
jest.mock("../../simulation/planner", () => {
	const planner = jest.requireActual("../../simulation/planner");
	const searchPlan = (layout) => {
		mockEvents.push("plan");
		return planner.searchPlan(layout);
	};
	return { ...planner, searchPlan };
});
jest.mock("../../screens/HomeScreen", () => {
	const { useLayoutEffect } = require("react");
	const { HomeScreen } = jest.requireActual("../../screens/HomeScreen");
	const ObservedHomeScreen = (props) => {
		useLayoutEffect(() => {
			mockEvents.push("commit");
		}, []);
		return <HomeScreen {...props} />;
	};
	return { HomeScreen: ObservedHomeScreen };
});

/** Renders Home after the attempts with `resultFields`, oldest first, and then `openedLesson`. */
const renderHome = (resultFields, openedLesson) =>
	renderApp({
		prepareStore: async ({ dispatch }) => {
			for (const [index, fields] of resultFields.entries()) {
				const result = createResult({ ...fields, scenario: { ...fields.scenario, seed: index } });
				const startedAt = new Date(index).toISOString();
				dispatch(lessonOpened({ scenario: result.scenario, level: result.level, isDemo: false }));
				await dispatch(finishAttempt({ attemptId: `attempt-${index}`, startedAt, result }));
			}
			if (openedLesson) dispatch(lessonOpened({ scenario: DEFAULT_SCENARIO, ...openedLesson }));
		},
	});

test("Home suggests the drill for a repeated mistake before it loads three, the catalog or a plan", async () => {
	const diagnosis = { cause: "turnLate", stepIndex: 3, amount: 0.5, outcome: "curbTouch" };
	await renderHome(Array(2).fill({ scenario: DEFAULT_SCENARIO, passed: false, diagnosis }));

	await waitFor(() => expect([...new Set(mockEvents)]).toEqual(["commit", "plan"]));

	pressButton(/^Up next: Recall drill, Turning late at step 4 .* 2 of your last 2 /);
	expect(getButton("Start moving")).toBeOnTheScreen();
});

test("Progress shows the readiness of each variant and road test that has a result", async () => {
	const roadTest = { level: "test", scenario: { roadTestId: "de" } };
	await renderHome([{ level: "test" }, ...Array(4).fill(roadTest)]);
	expect(getButton(/You are ready in the simulator: Germany/)).toBeOnTheScreen();

	pressButton("Progress");
	const [roadTestCard, variantCard] = screen.getAllByLabelText(/^Readiness: /);

	expect(roadTestCard).toHaveTextContent(/^Road test · Germany.*Ready.*4 of your last 4 Tests/);
	expect(variantCard).toHaveTextContent(/^Parallel, right, three moves1 of 4/);
	expect(screen.getByText(/This is readiness in the simulator/)).toBeOnTheScreen();
});

test.each([
	[320, 568],
	[844, 390],
])("Home keeps its entries outside the scrolling content at %i × %i", async (width, height) => {
	await renderHome([{ level: "guided" }]);
	act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
	const content = within(screen.UNSAFE_getByType(ScrollView));

	for (const name of ["Road test", "My Car", "In-car", "My Cues", "Progress", "Settings"]) {
		expect(getButton(name)).toBeOnTheScreen();
		expect(content.queryByRole("button", { name })).toBeNull();
	}
});

test.each([
	[false, 0],
	[true, FAMILIES.length],
])("after one attempt with passed = %s, Home labels %i progress bars", async (passed, count) => {
	await renderHome([{ level: "guided", passed }]);

	expect(screen.queryAllByText(/^(Guided passed|0 of 3 levels)$/)).toHaveLength(count);
});

test.each([
	[false, "Guided"],
	[true, "Cues"],
])("after Guided with passed = %s, Continue opens %s", async (passed, levelName) => {
	await renderHome([{ level: "guided", passed }]);

	expect(getButton(RegExp(`^Continue: .*, ${levelName} · `))).toBeOnTheScreen();
	expect(screen.queryByText(/^Up next/)).toBeNull();
});

test.each([
	[false, 0],
	[true, 1],
])(
	"after a Guided pass and a Cues lesson left with isDemo = %s, Home suggests Cues %i times",
	async (isDemo, expectedCount) => {
		await renderHome([{ level: "guided", passed: true }], { level: "cues", isDemo });

		expect(screen.queryAllByText("Up next: Cues level")).toHaveLength(expectedCount);
	},
);

test("Home keeps a suggestion of the level of Continue that states the readiness", async () => {
	await renderHome(LEVELS.map((level) => ({ level, passed: true })));

	expect(getButton(/^Continue: .*, Test · /)).toBeOnTheScreen();
	expect(getButton(/^Up next: Test.*The goal is 4 out of 5/)).toBeOnTheScreen();
});
