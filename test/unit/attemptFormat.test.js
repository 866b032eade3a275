import { SITUATIONS } from "../../simulation";
import { parseRecord, serializeRecord } from "../../store/storage/records";
import { startAttempt } from "./support/attempts";
import { followCoach } from "./support/driving";
import { getFailedCheckIds } from "./support/results";
import FORMAT_1 from "./support/storageFormat1.json";

const ATTEMPT_1 = JSON.parse(FORMAT_1.files["attempts/0/seed-1.json"]);
const INDEX_1 = JSON.parse(FORMAT_1.values.attempts);
const [SUMMARY_1] = INDEX_1.recentSummaries;

const parseValidRecord = (recordType, record) => {
	const { isValid, fields } = parseRecord(recordType, JSON.stringify(record));
	expect(isValid).toBe(true);
	return fields;
};

describe("migration from version 1", () => {
	test("an attempt keeps its figures, limits and failures as checks", () => {
		const { formatVersion, failedChecks, centerOffsetCm, idealMoves, maxMoves, ...keptFields } =
			ATTEMPT_1;
		const attempt = parseValidRecord("attempt", ATTEMPT_1);

		expect(attempt).toMatchObject({ ...keptFields, car: { model: "CX-30", lengthMm: 4400 } });
		expect(attempt.checks).toEqual([
			{ id: "angle", value: 0, limit: { max: 4 }, passed: true },
			{ id: "center", value: 69, limit: { max: 20 }, passed: false },
			{ id: "insideSpot", value: null, limit: { max: 0 }, passed: false },
			{ id: "moves", value: 1, limit: { ideal: 1 }, passed: true },
			{ id: "collision", value: 0, limit: { max: 0 }, passed: true },
		]);
	});

	test("a contact becomes an event with the time of its path point", () => {
		const contact = { target: "car", carPart: "rear", isCollision: true, x: 1, y: 2, pathIndex: 2 };
		const { events } = parseValidRecord("attempt", { ...ATTEMPT_1, contacts: [contact] });

		expect(events).toEqual([{ ...contact, eventType: "contact", timeS: 0.82 }]);
	});

	test.each([
		[
			{ curbDistanceCm: 31, finalAngleDeg: 3.1, moves: 5, idealMoves: 3 },
			["angle", "curb", "moves"],
		],
		[{ curbDistanceCm: 20, collided: true }, ["collision"]],
		[{ curbDistanceCm: 20 }, ["insideSpot"]],
		[{ finalAngleDeg: 4 }, ["insideLane"]],
		[{ centerOffsetCm: 20, moves: 9, passed: true }, []],
	])("a page's summary with %j fails %j", (fields, expectedCheckIds) => {
		const summaries = [{ ...SUMMARY_1, centerOffsetCm: null, ...fields }];
		const page = parseValidRecord("attemptPage", { formatVersion: 1, summaries });

		expect(getFailedCheckIds(page.summaries[0])).toEqual(expectedCheckIds);
	});

	test.each([
		[SUMMARY_1.carId, { make: "Mazda", model: "CX-30", isCustom: false }],
		["default", { make: "", model: "", isCustom: false }],
		["6e5f00b2-05ed", { make: "", model: "", isCustom: true }],
	])("a summary with carId %p gets the car %j", (carId, expectedCar) => {
		const index = parseValidRecord("attempts", {
			...INDEX_1,
			recentSummaries: [{ ...SUMMARY_1, carId }],
		});

		expect(index.recentSummaries[0].car).toEqual(expectedCar);
	});

	test.each([
		[{ cause: "partialLock", amount: 0.7 }, 0, { cause: "partialLock", stepIndex: 2 }],
		[{ cause: "startWide", stepIndex: 0 }, 0, { cause: "startWide", stepIndex: null }],
		[{ cause: "turnMissed" }, null, { cause: "offCenter", stepIndex: null }],
		[{ cause: "startSkewed", amount: 39.6 }, null, { cause: "offCenter", amount: null }],
		[{ amount: 0.11, outcome: "collision" }, 0.11, { stepIndex: null, outcome: null }],
	])(
		"the diagnosis %j with a first deltaM of %p becomes %j",
		(fields, deltaM, expectedDiagnosis) => {
			const [firstTiming, ...laterTimings] = ATTEMPT_1.turnTimings;
			const { diagnosis } = parseValidRecord("attempt", {
				...ATTEMPT_1,
				diagnosis: { ...ATTEMPT_1.diagnosis, ...fields },
				turnTimings: [{ ...firstTiming, deltaM }, ...laterTimings],
			});

			expect(diagnosis).toMatchObject(expectedDiagnosis);
		},
	);

	test("the index ranks its failed attempts again", () => {
		const nearMiss = { ...SUMMARY_1, id: "nearMiss", sequence: 2, centerOffsetCm: 21, moves: 4 };
		const { levelProgress } = parseValidRecord("attempts", {
			...INDEX_1,
			recentSummaries: [nearMiss, ...INDEX_1.recentSummaries],
		});

		expect(levelProgress[SUMMARY_1.scenario.maneuverId]).toMatchObject({
			guided: { bestAttemptId: "seed-0" },
			cues: { bestAttemptId: "nearMiss" },
		});
	});
});

describe("the attempt schema", () => {
	const isAccepted = (attempt) => parseRecord("attempt", serializeRecord(attempt)).isValid;

	test.each([
		"layout",
		"layout.vehicle",
		"layout.obstacles",
		"layout.curbs",
		"layout.spot.x",
		"plan",
		"plan.segments",
		"plan.steps.1.cue",
		"car",
		"seat",
		"checks",
		"contacts",
		"diagnosis",
		"roadUserTracks",
	])("rejects a file without %s", (fieldPath) => {
		const attempt = parseValidRecord("attempt", ATTEMPT_1);
		const keys = fieldPath.split(".");
		delete keys.slice(0, -1).reduce((object, key) => object[key], attempt)[keys.at(-1)];

		expect(isAccepted(attempt)).toBe(false);
	});

	test.each([
		{ layout: undefined },
		{ path: [] },
		{ turnTimings: [{ stepIndex: 99, deltaM: 0, pathIndex: 0 }] },
		{ turnTimings: [{ stepIndex: 1, deltaM: 0, pathIndex: 9999 }] },
	])("rejects a version 1 file with %p", (fields) => {
		expect(parseRecord("attempt", JSON.stringify({ ...ATTEMPT_1, ...fields })).isValid).toBe(false);
	});

	test.each(SITUATIONS)("accepts results with recoveries in the situation %s", (obstacle) => {
		for (const maneuverId of ["parallel-left-three", "pullOut-right", "angled-right"]) {
			const simulation = startAttempt("guided", { maneuverId, obstacle });
			followCoach(simulation, { getTurnErrorM: () => -0.4 });
			const { id, sequence, startedAt } = SUMMARY_1;

			expect(isAccepted({ ...simulation.finish(), id, sequence, startedAt })).toBe(true);
		}
	});
});
