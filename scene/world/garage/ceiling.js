import { createSurface, LAMPS } from "../../geometry";
import { addLampReflection } from "../groundLight";
import { addLitExtrusion, getSpanPositions, SPAN_M } from "./hall";

/** Nothing hangs lower than a beam, which clears the tallest van. */
const BEAM_DEPTH_M = 0.22;
const SLAB_COLOR = 0xdedcd6;
const BEAM = createSurface(0xb9b8b4);
const SPRINKLER_PIPE = createSurface(0xc9372c, { gloss: 0.3 });
const CONDUIT = createSurface(0x70767c);
const DUCT = createSurface(0xb4bcc4, { gloss: 0.5 });
const LAMP_HOUSING = createSurface(0x8d9296);
const LAMP_TUBE = createSurface(0xfffdf0, { lamp: LAMPS.always });
const LAMP_BOX = { headingRad: 0, lengthM: 1.5, widthM: 0.16, cornerRadiusM: 0 };
const MAX_LAMP_ROW_SPACING_M = 7.5;

const addLamp = (scenery, x, y, heightM) => {
	const addPart = (marginM, minZ, maxZ, surface) => {
		const halfLengthM = LAMP_BOX.lengthM / 2 + marginM;
		const halfWidthM = LAMP_BOX.widthM / 2 + marginM;
		const min = [x - halfLengthM, y - halfWidthM, minZ];
		scenery.ceiling.addBox(min, [x + halfLengthM, y + halfWidthM, maxZ], surface);
	};
	const bottomZ = heightM - BEAM_DEPTH_M;
	addPart(-0.03, bottomZ + 0.08, heightM, LAMP_HOUSING);
	addPart(0, bottomZ, bottomZ + 0.08, LAMP_TUBE);
	addLampReflection(scenery, { ...LAMP_BOX, x, y }, bottomZ);
};

/** Adds the slab with its beams, pipes, air duct and lamps. */
export const addCeiling = (scenery, { depthM, aisleM, heightM }) => {
	const { ceiling } = scenery;
	const rowCount = Math.ceil(aisleM / MAX_LAMP_ROW_SPACING_M);
	const lampYs = [
		...Array.from({ length: rowCount }, (_, row) => aisleM * (1 - (row + 0.5) / rowCount)),
		-depthM / 2,
	];
	const spillM = Math.min(1.6, 0.45 * aisleM, 0.45 * depthM);
	addLitExtrusion(ceiling, SLAB_COLOR, [
		[aisleM + 0.05, heightM, 0.55, 0.66],
		...lampYs.flatMap((y) => [
			[y + spillM, heightM, 0.66, 0.84],
			[y, heightM, 0.72, 1.15],
			[y - spillM, heightM, 0.66, 0.84],
		]),
		[-depthM - 0.05, heightM, 0.55, 0.66],
	]);

	for (const x of getSpanPositions(SPAN_M / 2)) {
		const addPipe = (y, radiusM, surface) => {
			const z = heightM - BEAM_DEPTH_M + radiusM + 0.01;
			ceiling.addCylinder([x - SPAN_M / 2, y, z], [x + SPAN_M / 2, y, z], radiusM, surface, {
				sideCount: 6,
				capSurface: null,
			});
		};
		ceiling.addBox([x - 0.2, -depthM, heightM - BEAM_DEPTH_M], [x + 0.2, aisleM, heightM], BEAM);
		addPipe(0.5, 0.04, SPRINKLER_PIPE);
		addPipe(aisleM - 0.5, 0.025, CONDUIT);
		addPipe(aisleM - 0.62, 0.025, CONDUIT);
		addPipe(0.6 - depthM, 0.16, DUCT);
	}
	for (const x of getSpanPositions()) lampYs.forEach((y) => addLamp(scenery, x, y, heightM));
};
