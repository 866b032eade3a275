import { createSurface, scaleColor } from "../../geometry";
import { getRowPositions } from "../scenery";

export const HALL_RANGE = { minX: -36, maxX: 36 };
/** The distance between two cross beams. The lamps are midway, at the multiples of it. */
export const SPAN_M = 6;
export const ACCENT_COLOR = 0xd8573c;

const COLUMN_XS = getRowPositions(HALL_RANGE, SPAN_M / 4);

/** Returns the x of each full span of the hall, plus `phaseM`. */
export const getSpanPositions = (phaseM = 0) =>
	getRowPositions({ minX: HALL_RANGE.minX + 1, maxX: HALL_RANGE.maxX - 1 }, SPAN_M, phaseM);

/**
 * Extrudes `profile` along the hall, with the lamps' light baked into `color`. A point of it is
 * [y, z, brightness between two lamps, brightness at a lamp]; the front is on the left in (y, z).
 */
export const addLitExtrusion = (builder, color, profile, surfaceOptions) => {
	const [firstPoint, lastPoint] = [profile[0], profile.at(-1)];
	const normal = [0, firstPoint[1] - lastPoint[1], lastPoint[0] - firstPoint[0]];
	COLUMN_XS.forEach((x, column) => {
		const lampRatio = Math.abs(Math.cos((Math.PI * x) / SPAN_M)) ** 2.5;
		profile.forEach(([y, z, minBrightness, maxBrightness], row) => {
			const brightness = minBrightness + lampRatio * (maxBrightness - minBrightness);
			const surface = createSurface(scaleColor(color, brightness), surfaceOptions);
			const index = builder.addVertex(x, y, z, ...normal, surface);
			if (column === 0 || row === 0) return;
			const previousIndex = index - profile.length;
			builder.addFace(previousIndex - 1, index - 1, index);
			builder.addFace(previousIndex - 1, index, previousIndex);
		});
	});
};
