import { nativeMethods } from "../fakes/nativeModules";
import { Platform } from "react-native";
import { setPlaybackAudioMode } from "../../services/audioMode";

test.each([
	["ios", [[expect.objectContaining({ playsInSilentMode: true, allowsRecording: false })]]],
	// The native method calls setSpeakerphoneOn(true), whatever the mode.
	["android", []],
])(
	"setPlaybackAudioMode makes the expected native calls on %s",
	async (platform, expectedCalls) => {
		jest.replaceProperty(Platform, "OS", platform);
		await setPlaybackAudioMode();

		expect(nativeMethods.ExpoAudio.setAudioModeAsync.mock.calls).toEqual(expectedCalls);
	},
);
