import { act, screen } from "@testing-library/react-native";
import { DEFAULT_CAR } from "../../catalog/cars";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { carSaved, lessonOpened } from "../../store/profileSlice";
import { renderApp } from "../fakes/renderApp";
import { pressButton } from "./support/actions";

const mockView = { demoProps: null, attemptProps: null };

jest.mock("../../components/driving/DemoPlayer", () => ({
	DemoPlayer: (props) => {
		mockView.demoProps = props;
		return null;
	},
}));
jest.mock("../../components/driving/AttemptView", () => ({
	AttemptView: (props) => {
		mockView.attemptProps = props;
		return null;
	},
}));
jest.mock("../../components/diagrams/FamilyDiagram", () => ({ FamilyDiagram: () => null }));

const BRITISH_SERVICES = {
	deviceLocale: { getLocale: () => ({ languageCodes: ["en"], regionCode: "GB" }) },
};

const continueLesson = async (lastLesson, ...laterActions) => {
	const scenario = { ...DEFAULT_SCENARIO, aid: "guidelines" };
	const actions = [lessonOpened({ scenario, ...lastLesson }), ...laterActions];
	await renderApp({ prepareStore: (store) => actions.forEach((action) => store.dispatch(action)) });
	await pressButton(/^Continue/);
};

beforeEach(() => Object.assign(mockView, { demoProps: null, attemptProps: null }));

test("Continue reopens a Demo as a Demo on the typical street, and its drive gets a seed", async () => {
	await continueLesson({ level: "cues", isDemo: true });
	expect(mockView.demoProps.lesson.scenario).not.toHaveProperty("seed");
	expect(mockView.attemptProps).toBeNull();

	act(() => mockView.demoProps.onTakeTheWheel());
	expect(mockView.attemptProps).toMatchObject({ level: "cues", lesson: { scenario: { seed: 1 } } });
});

test("Restart draws a new seed", async () => {
	await continueLesson({ level: "test" });
	expect(mockView.attemptProps.lesson.scenario.seed).toBe(1);

	act(() => mockView.attemptProps.onRestart());
	expect(mockView.attemptProps.lesson.scenario.seed).toBe(2);
});

test("Continue has no camera after a change to a car without one", async () => {
	await continueLesson({ level: "guided" }, carSaved({ ...DEFAULT_CAR, hasCamera: false }));

	expect(mockView.attemptProps.lesson.scenario.aid).toBe("none");
});

describe("in left-hand traffic", () => {
	test("Start here opens the Demo of the left side", async () => {
		await renderApp({ services: BRITISH_SERVICES });
		await pressButton(/^Start here: Parallel, left/);

		expect(mockView.demoProps.lesson.scenario.maneuverId).toBe("parallel-left-three");
	});

	test("Maneuver detail starts on the left side", async () => {
		await renderApp({
			screen: "ManeuverDetail",
			params: { family: "angled" },
			services: BRITISH_SERVICES,
		});

		expect(screen.getByRole("radio", { name: "Left" })).toBeChecked();
	});
});
