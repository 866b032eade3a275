// Writes the parking sensor tones and the coach's lead-in to assets/tones as 16-bit mono WAV files.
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

const createSamples = (frequencyHz, { durationS, fadeS, peakGain = 0.3 }) =>
	Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) => {
		const timeS = index / SAMPLE_RATE_HZ;
		const gain = fadeS > 0 ? Math.min(1, timeS / fadeS, (durationS - timeS) / fadeS) : 1;
		return Math.round(
			peakGain * MAX_AMPLITUDE * gain * Math.sin(2 * Math.PI * frequencyHz * timeS),
		);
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

const writeTone = (name, frequencyHz, envelope) =>
	fs.writeFileSync(
		path.join(OUTPUT_DIRECTORY, `${name}.wav`),
		encodeWav(createSamples(frequencyHz, envelope)),
	);

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [bumper, frequencyHz] of Object.entries(FREQUENCIES_HZ)) {
	for (const [envelopeName, envelope] of Object.entries(ENVELOPES)) {
		writeTone(`${bumper}-${envelopeName}`, frequencyHz, envelope);
	}
}
writeTone("lead-in", LEAD_IN_FREQUENCY_HZ, LEAD_IN_ENVELOPE);
