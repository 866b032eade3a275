import {
	DataArrayTexture,
	LinearFilter,
	LinearMipmapNearestFilter,
	RedFormat,
	RepeatWrapping,
} from "three";
import { createRandom } from "../../simulation/random";

/** Patterns 1 to 4 are the layers of the ground texture. */
export const GROUND_PATTERNS = { none: 0, asphalt: 1, paving: 2, soil: 3, curb: 4 };

const SIZE = 128;
const LAYER_COUNT = 4;
/** The texel value that leaves the vertex color unchanged. */
const NEUTRAL_LEVEL = 128;
const STONE_LENGTH = SIZE / 4;
const PAVING_ROW_HEIGHT = SIZE / 8;

/** Returns SIZE x SIZE values from -0.5 to 0.5 that tile and vary over `cellSize` texels. */
const createValueNoise = (random, cellSize) => {
	const cellCount = SIZE / cellSize;
	const lattice = Array.from({ length: cellCount * cellCount }, () => random.getFraction() - 0.5);
	const values = new Float32Array(SIZE * SIZE);
	for (let y = 0, index = 0; y < SIZE; y++) {
		const row = Math.floor(y / cellSize);
		const rowRatio = y / cellSize - row;
		const getColumnValue = (column) =>
			lattice[row * cellCount + column] * (1 - rowRatio) +
			lattice[((row + 1) % cellCount) * cellCount + column] * rowRatio;
		for (let column = 0; column < cellCount; column++) {
			const start = getColumnValue(column);
			const slope = (getColumnValue((column + 1) % cellCount) - start) / cellSize;
			for (let offset = 0; offset < cellSize; offset++) values[index++] = start + slope * offset;
		}
	}
	return values;
};

const createTexels = () => {
	const random = createRandom(7);
	const fineNoise = createValueNoise(random, 4);
	const coarseNoise = createValueNoise(random, 16);
	const stoneShades = Array.from({ length: 32 }, () => random.getFraction() - 0.5);
	const texels = new Uint8Array(LAYER_COUNT * SIZE * SIZE);
	const [asphalt, paving, soil, curb] = Array.from({ length: LAYER_COUNT }, (_, layer) =>
		texels.subarray(layer * SIZE * SIZE),
	);
	for (let y = 0, index = 0; y < SIZE; y++) {
		const pavingRow = Math.floor(y / PAVING_ROW_HEIGHT);
		for (let x = 0; x < SIZE; x++, index++) {
			const grain = random.getFraction() - 0.5;
			const pavingX = (x + (pavingRow * STONE_LENGTH) / 2) % SIZE;
			const isPavingJoint = pavingX % STONE_LENGTH === 0 || y % PAVING_ROW_HEIGHT === 0;
			const pavingShade = 14 * stoneShades[pavingRow * 4 + ((pavingX / STONE_LENGTH) | 0)];
			const curbShade = x & STONE_LENGTH ? 6 : -4;
			asphalt[index] = NEUTRAL_LEVEL + 22 * grain + 9 * fineNoise[index] + 5 * coarseNoise[index];
			paving[index] = NEUTRAL_LEVEL + (isPavingJoint ? -24 : pavingShade + 4 * grain);
			soil[index] = NEUTRAL_LEVEL + 12 * (grain + fineNoise[index] + coarseNoise[index]);
			curb[index] = NEUTRAL_LEVEL + (x % STONE_LENGTH === 0 ? -64 : curbShade);
		}
	}
	return texels;
};

let sharedTexels;

export const createGroundTexture = () => {
	sharedTexels ??= createTexels();
	// expo-gl overruns a one-channel buffer that it flips, so `flipY` must stay false.
	return Object.assign(new DataArrayTexture(sharedTexels, SIZE, SIZE, LAYER_COUNT), {
		format: RedFormat,
		wrapS: RepeatWrapping,
		wrapT: RepeatWrapping,
		magFilter: LinearFilter,
		minFilter: LinearMipmapNearestFilter,
		generateMipmaps: true,
		needsUpdate: true,
	});
};
