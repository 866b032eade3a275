import { loadAttempt, loadOlderAttempts } from "../../store/attemptThunks";
import {
	selectAttemptSummaries,
	selectAttemptTotals,
	selectFirstLoadedSequence,
	selectLevelProgress,
} from "../../store/selectors";
import { openStoreWithAttempts } from "../unit/support/attemptHistory";

const MAX_VALUE_BYTE_COUNT = 1_500_000;

/** Resolves to the number of storage calls and of characters that `operation` reads or writes. */
const measureStorageWork = async ({ keyValueStorage, fileStore }, operation) => {
	const spies = [
		...["getItem", "setItem"].map((name) => jest.spyOn(keyValueStorage, name)),
		...["readText", "writeText", "listDirectory"].map((name) => jest.spyOn(fileStore, name)),
	];
	await operation();
	const calls = spies.flatMap(({ mock }) => mock.calls);
	const results = await Promise.all(
		spies.flatMap(({ mock }) => mock.results).map(({ value }) => value),
	);
	jest.restoreAllMocks();
	return { callCount: calls.length, characterCount: [...calls, ...results].join("").length };
};

describe("with 5,000 attempts", () => {
	let app;

	beforeAll(async () => {
		app = await openStoreWithAttempts(5000);
	});

	test("the history holds every attempt in order, and the oldest opens", async () => {
		expect(app.select(selectAttemptTotals)).toEqual({ attemptCount: 5000, passedCount: 4000 });
		expect(await app.loadHistoryIds()).toEqual(app.attemptIds);
		expect(await app.dispatch(loadAttempt("attempt-0"))).toMatchObject({ id: "attempt-0" });
	});

	test("the lists that loading the whole history produces have a linear total length", async () => {
		await app.restart();
		let rowCount = 0;
		while (app.select(selectFirstLoadedSequence) > 0) {
			await app.dispatch(loadOlderAttempts());
			rowCount += app.select(selectAttemptSummaries).length;
		}

		expect(rowCount).toBeLessThan(3 * 5000);
	});

	test("no AsyncStorage value exceeds 1.5 MB", () => {
		const byteCounts = [...app.keyValueStorage.values.values()].map((text) =>
			Buffer.byteLength(text),
		);
		expect(byteCounts).toHaveLength(3);
		expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTE_COUNT);
	});

	test("the attempt files alone rebuild the history and the progress", async () => {
		const expectedProgress = app.select(selectLevelProgress);
		await app.restart(() => {
			app.keyValueStorage.values.clear();
			for (const path of app.fileStore.files.keys()) {
				if (path.endsWith("/index.json")) app.fileStore.files.delete(path);
			}
		});

		expect(await app.loadHistoryIds()).toEqual(app.attemptIds);
		expect(app.select(selectLevelProgress)).toEqual(expectedProgress);
	});

	test.each([
		["start-up", ({ restart }) => restart()],
		[
			"Finish to review",
			async ({ addAttempt, dispatch }) => dispatch(loadAttempt(await addAttempt())),
		],
	])("%s does at most twice the storage work of 50 attempts", async (_, operation) => {
		const measureWork = async (measuredApp) => {
			await measuredApp.flush();
			return measureStorageWork(measuredApp, () => operation(measuredApp).then(measuredApp.flush));
		};
		const baseline = await measureWork(await openStoreWithAttempts(50));
		const { callCount, characterCount } = await measureWork(app);

		expect(callCount).toBe(baseline.callCount);
		expect(characterCount).toBeLessThan(2 * baseline.characterCount);
	});
});
