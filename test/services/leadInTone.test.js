import fs from "node:fs";
import { createAudioPlayer } from "expo-audio";
import { createLeadInTone } from "../../services/leadInTone";

jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: async () => {},
}));
jest.useFakeTimers();

const BYTE_RATE_OFFSET = 28;
const DATA_LENGTH_OFFSET = 40;
const toneFile = fs.readFileSync("assets/tones/lead-in.wav");
const fileDurationMs =
	(1000 * toneFile.readUInt32LE(DATA_LENGTH_OFFSET)) / toneFile.readUInt32LE(BYTE_RATE_OFFSET);

let player;
let tone;
let releaseTone;

const measurePlayDurationMs = async () => {
	const startTimeMs = Date.now();
	const duration = tone.play().then(() => Date.now() - startTimeMs);
	await jest.advanceTimersByTimeAsync(5000);
	return duration;
};

beforeEach(() => {
	player = {
		seekTo: jest.fn(async () => {}),
		play: jest.fn(),
		remove: jest.fn(),
		release: jest.fn(),
	};
	createAudioPlayer.mockReset().mockReturnValue(player);
	tone = createLeadInTone();
	releaseTone = tone.acquire();
});

test("each play rewinds one player that keeps the session, and lasts as long as the file", async () => {
	expect(await measurePlayDurationMs()).toBe(fileDurationMs);
	expect(await measurePlayDurationMs()).toBe(fileDurationMs);

	expect(player.seekTo.mock.calls).toEqual([[0], [0]]);
	expect(player.play).toHaveBeenCalledTimes(2);
	expect(createAudioPlayer.mock.calls).toEqual([
		[expect.anything(), { keepAudioSessionActive: true }],
	]);
});

test("play resolves after an audio failure", async () => {
	player.seekTo.mockRejectedValue(new Error("session is busy"));

	expect(await measurePlayDurationMs()).toBe(fileDurationMs);
});

test("play resolves when no player could be created", async () => {
	releaseTone();
	createAudioPlayer.mockImplementation(() => {
		throw new Error("no activity");
	});
	releaseTone = tone.acquire();

	expect(await measurePlayDurationMs()).toBe(fileDurationMs);
	expect(releaseTone).not.toThrow();
});

test("a player that is released during its rewind is not played", async () => {
	tone.play();
	releaseTone();
	await jest.advanceTimersByTimeAsync(fileDurationMs);

	expect(player.release).toHaveBeenCalledTimes(1);
	expect(player.play).not.toHaveBeenCalled();
});
