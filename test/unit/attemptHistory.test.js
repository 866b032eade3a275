import { loadAttempt } from "../../store/attemptThunks";
import { selectAttemptTotals } from "../../store/selectors";
import { openStoreWithAttempts } from "./support/attemptHistory";

test.each([49, 50, 51, 137])(
	"a history of %i attempts has no gap or duplicate, also after another Finish",
	async (attemptCount) => {
		const app = await openStoreWithAttempts(attemptCount);
		expect(await app.loadHistoryIds()).toEqual(app.attemptIds);

		const newestId = await app.addAttempt();
		expect(await app.loadHistoryIds()).toEqual([newestId, ...app.attemptIds]);
	},
);

test.each([
	["listDirectory", "attempts"],
	["listDirectory", "attempts/0"],
	["listDirectory", "attempts/1"],
	["listDirectory", "attempts/2"],
	["readText", "attempts/0/attempt-7.json"],
	["readText", "attempts/2/attempt-109.json"],
])(
	"a failure of %s(%s) during an index rebuild loses and reorders no attempt",
	async (methodName, failingPath) => {
		const app = await openStoreWithAttempts(110);
		const method = app.fileStore[methodName];
		const failure = jest
			.spyOn(app.fileStore, methodName)
			.mockImplementation((path) =>
				path === failingPath ? Promise.reject(new Error("I/O error")) : method(path),
			);
		await app.restart(() => app.keyValueStorage.values.delete("attempts"));
		const newestId = await app.addAttempt();
		expect(await app.dispatch(loadAttempt(newestId))).toMatchObject({ id: newestId });

		await app.restart(() => failure.mockRestore());
		await app.restart();
		expect(app.select(selectAttemptTotals).attemptCount).toBe(111);
		expect(await app.loadHistoryIds()).toEqual([newestId, ...app.attemptIds]);
	},
);

test("a pending attempt whose file cannot be deleted is counted once", async () => {
	const app = await openStoreWithAttempts(2);
	jest.spyOn(app.fileStore, "listDirectory").mockRejectedValueOnce(new Error("I/O error"));
	await app.restart();
	const pendingId = await app.addAttempt();

	jest.spyOn(app.fileStore, "deleteFile").mockRejectedValueOnce(new Error("I/O error"));
	await app.restart();
	await app.restart();
	expect(await app.loadHistoryIds()).toEqual([pendingId, ...app.attemptIds]);
	expect(app.fileStore.files.size).toBe(3);
});
