import { createAudioPlayer } from "expo-audio";
import { createSignalTone } from "../../services/signalTone";

jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: async () => {},
}));

test("the tick keeps one player until the last screen releases it", async () => {
	const player = { seekTo: jest.fn(), play: jest.fn(), remove: jest.fn(), release: jest.fn() };
	createAudioPlayer.mockReturnValue(player);
	const signalTone = createSignalTone();

	for (const release of [signalTone.acquire(), signalTone.acquire()]) {
		release();
		await signalTone.play();
	}

	for (const method of [createAudioPlayer, player.seekTo, player.play, player.release])
		expect(method).toHaveBeenCalledTimes(1);
});
