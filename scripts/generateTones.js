// Writes the sensor tones, the turn signal and the coach's lead-in to assets/tones as 16-bit mono WAV files.
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/tones");
const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;
const HEADER_LENGTH = 44;
const MAX_AMPLITUDE = 0x7fff;

// A whole number of cycles fits each duration, so a continuous tone loops without a click.
const FREQUENCIES_HZ = { front: 1600, rear: 1000 };
const ENVELOPES = {
	beep: { durationS: 0.08, fadeS: 0.008 },
	continuous: { durationS: 2, fadeS: 0 },
};

// Lower and softer than a sensor, so that it is not taken for one.
const LEAD_IN_FREQUENCY_HZ = 520;
const LEAD_IN_ENVELOPE = { durationS: 0.6, fadeS: 0.25, peakGain: 0.18 };

const getSample = (frequencyHz, gain, timeS) =>
	Math.round(gain * MAX_AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * timeS));

const createSamples = (frequencyHz, { durationS, fadeS, peakGain = 0.3 }) =>
	Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) => {
		const timeS = index / SAMPLE_RATE_HZ;
		const gain = fadeS > 0 ? Math.min(1, timeS / fadeS, (durationS - timeS) / fadeS) : 1;
		return getSample(frequencyHz, peakGain * gain, timeS);
	});

// A relay clicks as the lamps go on, and lower as they go off half a flash later.
const RELAY_CLICKS = [
	{ startS: 0, frequencyHz: 2100, peakGain: 0.22 },
	{ startS: 0.4, frequencyHz: 1300, peakGain: 0.16 },
];
const RELAY_DECAY_S = 0.004;
const RELAY_DURATION_S = 0.45;

const createRelaySamples = () =>
	Array.from({ length: RELAY_DURATION_S * SAMPLE_RATE_HZ }, (_, index) => {
		const click = RELAY_CLICKS.findLast(({ startS }) => startS * SAMPLE_RATE_HZ <= index);
		const timeS = index / SAMPLE_RATE_HZ - click.startS;
		return getSample(click.frequencyHz, click.peakGain * Math.exp(-timeS / RELAY_DECAY_S), timeS);
	});

const encodeWav = (samples) => {
	const buffer = Buffer.alloc(HEADER_LENGTH + samples.length * BYTES_PER_SAMPLE);
	buffer.write("RIFF", 0);
	buffer.writeUInt32LE(buffer.length - 8, 4);
	buffer.write("WAVEfmt ", 8);
	buffer.writeUInt32LE(16, 16); // format chunk length
	buffer.writeUInt16LE(1, 20); // PCM
	buffer.writeUInt16LE(1, 22); // channel count
	buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
	buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
	buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
	buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
	buffer.write("data", 36);
	buffer.writeUInt32LE(buffer.length - HEADER_LENGTH, 40);
	samples.forEach((sample, index) =>
		buffer.writeInt16LE(sample, HEADER_LENGTH + index * BYTES_PER_SAMPLE),
	);
	return buffer;
};

const writeTone = (name, samples) =>
	fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [bumper, frequencyHz] of Object.entries(FREQUENCIES_HZ)) {
	for (const [envelopeName, envelope] of Object.entries(ENVELOPES)) {
		writeTone(`${bumper}-${envelopeName}`, createSamples(frequencyHz, envelope));
	}
}
writeTone("lead-in", createSamples(LEAD_IN_FREQUENCY_HZ, LEAD_IN_ENVELOPE));
writeTone("turn-signal", createRelaySamples());
