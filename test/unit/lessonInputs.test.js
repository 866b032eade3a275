import { DEFAULT_CAR } from "../../catalog/cars";
import { DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../simulation/scenario";
import { loadAttempt } from "../../store/attemptThunks";
import { resolveLessonInputs } from "../../store/lessonInputs";
import { carSaved, customSpotSaved, lessonOpened, scenarioChosen } from "../../store/profileSlice";
import { selectLastLesson } from "../../store/selectors";
import { openTestStore } from "./support/store";

const STORED_SEED = 2 ** 32 - 1;
const SPOT = { id: "home", name: "Home", lengthMm: 5600 };

let app;

const resolveScenario = (scenarioFields, request) =>
	app.dispatch(
		resolveLessonInputs({
			scenario: { ...DEFAULT_SCENARIO, ...scenarioFields },
			level: "guided",
			...request,
		}),
	).scenario;

beforeEach(async () => {
	app = await openTestStore();
});

describe("the aid", () => {
	test.each([
		["guidelines", false, "none"],
		["none", true, "guidelines"],
	])("%s of a stored scenario, with hasCamera %s, becomes %s", (aid, hasCamera, expectedAid) => {
		app.dispatch(scenarioChosen({ aid }));
		app.dispatch(carSaved({ ...DEFAULT_CAR, id: "other", hasCamera }));

		expect(resolveScenario({ aid }).aid).toBe(expectedAid);
	});

	test("that was chosen for the active car applies, whatever its camera", () => {
		app.dispatch(carSaved({ ...DEFAULT_CAR, id: "other", hasCamera: false }));
		app.dispatch(scenarioChosen({ aid: "view360" }));

		expect(resolveScenario({ aid: "none" }).aid).toBe("view360");
	});
});

describe("the seed", () => {
	const practice = { car: DEFAULT_CAR, seat: DEFAULT_SEAT, resumePoint: { stepIndex: 2 } };

	test.each([
		["Cues", { level: "cues" }, [1, 2]],
		["Test", { level: "test" }, [1, 2]],
		["Guided", { level: "guided" }, [undefined, undefined]],
		["a Demo", { level: "test", isDemo: true }, [undefined, undefined]],
		["practice at Test level", { level: "test", practice }, [STORED_SEED, STORED_SEED]],
		["practice at Guided level", { level: "guided", practice }, [STORED_SEED, STORED_SEED]],
		["a route with seed 0", { level: "test", seed: 0 }, [0, 0]],
		["a route with seed null", { level: "test", seed: null }, [undefined, undefined]],
	])("of two consecutive openings of %s", (_, request, expectedSeeds) => {
		const resolveSeed = () => resolveScenario({ seed: STORED_SEED }, request).seed;

		expect([resolveSeed(), resolveSeed()]).toEqual(expectedSeeds);
	});

	test("of a preload serves the next varied street, and no later one", () => {
		const requests = [
			{ level: "cues", isPreload: true },
			{ level: "test", isPreload: true },
			{ level: "guided" },
			{ level: "test" },
			{ level: "test" },
		];

		const seeds = requests.map((request) => resolveScenario({}, request).seed);
		expect(seeds).toEqual([1, 1, undefined, 1, 2]);
	});

	test("is stored with the attempt and never in the profile", async () => {
		const scenario = { ...DEFAULT_SCENARIO, seed: STORED_SEED };
		app.dispatch(scenarioChosen(scenario));
		app.dispatch(lessonOpened({ scenario, level: "test" }));
		const attemptId = await app.addAttempt({ scenario });
		await app.flush();
		expect(app.keyValueStorage.values.get("profile")).not.toContain("seed");

		await app.restart();
		expect((await app.dispatch(loadAttempt(attemptId))).scenario).toEqual(scenario);
	});
});

describe("a stored scenario's custom spot", () => {
	test("opens as it is saved now", () => {
		const editedSpot = { ...SPOT, name: "Garage", lengthMm: 5300 };
		app.dispatch(customSpotSaved(editedSpot));

		expect(resolveScenario({ customSpot: SPOT }).customSpot).toEqual(editedSpot);
	});

	test("can be retried after its deletion, but does not return to the last lesson", () => {
		const scenario = resolveScenario({ customSpot: SPOT });
		app.dispatch(lessonOpened({ scenario, level: "guided" }));

		expect(scenario.customSpot).toEqual(SPOT);
		expect(app.select(selectLastLesson).scenario).not.toHaveProperty("customSpot");
	});
});
