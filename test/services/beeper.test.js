import fs from "node:fs";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createBeeper } from "../../services/beeper";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("../../assets/tones/front-beep.wav", () => "front-beep");
jest.mock("../../assets/tones/front-continuous.wav", () => "front-continuous");
jest.mock("../../assets/tones/rear-beep.wav", () => "rear-beep");
jest.mock("../../assets/tones/rear-continuous.wav", () => "rear-continuous");

let beeper;
let unloadTones;
let playbacks;

/** Like the native player: `seekTo` is asynchronous, and a finished player is silent until rewound. */
const createPlayer = (source) => {
	let isAtEnd = false;
	const player = {
		source,
		loop: false,
		playing: false,
		seekTo: (timeS) => Promise.resolve().then(() => (isAtEnd = timeS > 0)),
		play: () => {
			if (isAtEnd) return;
			playbacks.push({ source, timeMs: performance.now() });
			isAtEnd = !player.loop;
			player.playing = player.loop;
		},
		pause: () => (player.playing = false),
		remove: jest.fn(),
		release: jest.fn(),
	};
	return player;
};

const getPlayers = () => createAudioPlayer.mock.results.map(({ value }) => value);

const getPlayer = (source) => getPlayers().find((player) => player.source === source);

const countPlayingPlayers = () => getPlayers().filter(({ playing }) => playing).length;

beforeEach(() => {
	jest.useFakeTimers();
	createAudioPlayer.mockReset().mockImplementation(createPlayer);
	setAudioModeAsync.mockReset().mockResolvedValue();
	playbacks = [];
	beeper = createBeeper();
	unloadTones = beeper.loadTones();
});

afterEach(() => jest.useRealTimers());

test("loadTones creates one player for each tone, which keeps the audio session active", () => {
	expect(createAudioPlayer.mock.calls).toEqual(
		["front-beep", "front-continuous", "rear-beep", "rear-continuous"].map((source) => [
			source,
			{ keepAudioSessionActive: true },
		]),
	);
});

test("the players are released when the last screen unloads the tones", async () => {
	const countCalls = (name) => getPlayers().map((player) => player[name].mock.calls.length);
	const unloadSecondScreen = beeper.loadTones();
	unloadTones();
	expect(countCalls("release")).toEqual([0, 0, 0, 0]);

	beeper.start("rear", 1);
	unloadSecondScreen();
	await jest.advanceTimersByTimeAsync(2000);
	expect(countCalls("remove")).toEqual([1, 1, 1, 1]);
	expect(countCalls("release")).toEqual([1, 1, 1, 1]);
	expect(playbacks).toEqual([]);
});

test("start repeats the beep without creating a player", async () => {
	createAudioPlayer.mockClear();
	beeper.start("rear", 1);
	await jest.advanceTimersByTimeAsync(2500);

	expect(playbacks).toEqual([0, 1080, 2160].map((timeMs) => ({ source: "rear-beep", timeMs })));
	expect(createAudioPlayer).not.toHaveBeenCalled();
	expect(setAudioModeAsync.mock.calls).toEqual([
		[expect.objectContaining({ playsInSilentMode: true })],
	]);
});

test("start applies a shorter interval to the beep that is already scheduled", async () => {
	beeper.start("front", 1);
	await jest.advanceTimersByTimeAsync(100);
	beeper.start("front", 0.2);
	await jest.advanceTimersByTimeAsync(200);

	expect(playbacks).toEqual([0, 280].map((timeMs) => ({ source: "front-beep", timeMs })));
});

test("an interval of 0 loops one tone at a time until stop", async () => {
	for (const bumper of ["rear", "rear", "front"]) {
		beeper.start(bumper, 0);
		await jest.advanceTimersByTimeAsync(1000);
		expect(countPlayingPlayers()).toBe(1);
	}
	beeper.stop();

	expect(playbacks.map(({ source }) => source)).toEqual(["rear-continuous", "front-continuous"]);
	expect(countPlayingPlayers()).toBe(0);
});

test("a stopped tone is silent and finite when the system resumes its player", async () => {
	beeper.start("rear", 0);
	await jest.advanceTimersByTimeAsync(100);
	const player = getPlayer("rear-continuous");

	beeper.stop();
	expect(player).toMatchObject({ muted: true, loop: false });

	beeper.start("rear", 0);
	await jest.advanceTimersByTimeAsync(100);
	expect(player).toMatchObject({ muted: false, loop: true, playing: true });
});

test.each([0, 0.5])(
	"stop cancels a tone of interval %d that is still rewinding",
	async (intervalS) => {
		beeper.start("rear", intervalS);
		beeper.stop();
		await jest.advanceTimersByTimeAsync(5000);

		expect(playbacks).toEqual([]);
	},
);

test("beeps continue after the audio mode and one playback have failed", async () => {
	setAudioModeAsync.mockRejectedValue(new Error("Failed to change the audio mode"));
	jest.spyOn(getPlayer("rear-beep"), "play").mockImplementationOnce(() => {
		throw new Error("Session activation failed");
	});

	beeper.start("rear", 0.5);
	await jest.advanceTimersByTimeAsync(600);

	expect(playbacks).toEqual([{ source: "rear-beep", timeMs: 580 }]);
});

test.each([
	["front", 1600],
	["rear", 1000],
])("the bundled %s tone is a whole number of cycles at %d Hz", (bumper, expectedFrequencyHz) => {
	const buffer = fs.readFileSync(`assets/tones/${bumper}-continuous.wav`);
	const cycleLength = buffer.readUInt32LE(28) / expectedFrequencyHz;
	const samples = buffer.subarray(44);

	expect(samples.length % cycleLength).toBe(0);
	expect(samples.subarray(cycleLength).equals(samples.subarray(0, -cycleLength))).toBe(true);
	expect(samples.readInt16LE(2)).toBeGreaterThan(0);
});
