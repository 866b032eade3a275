export {
	getAtmosphere,
	STREET_LAMP_HEIGHT_M,
	STREET_LAMP_SPACING_M,
	SUN_DIRECTION,
} from "./atmosphere";
export { GROUND_SHADER } from "./groundShader";
export { SKY_RADIUS_M } from "./solidShader";
export { createSceneMaterials } from "./createSceneMaterials";
export { COLOR_ONLY_BLENDING, GLOW_SHADER, GROUND_LIGHT_SHADER } from "./lightShaders";
export { createGroundTexture, GROUND_PATTERNS } from "./groundTexture";
