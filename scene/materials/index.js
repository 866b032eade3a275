export {
	getAtmosphere,
	STREET_LAMP_HEIGHT_M,
	STREET_LAMP_SPACING_M,
	SUN_DIRECTION,
} from "./atmosphere";
export { createSceneMaterials } from "./createSceneMaterials";
export { GLOW_SHADER, GROUND_LIGHT_SHADER } from "./lightShaders";
export { GROUND_SHADER } from "./groundShader";
export { createGroundTexture, GROUND_PATTERNS } from "./groundTexture";
export { BLENDED_FRAGMENT_SHADER } from "./shaderChunks";
export { SKY_SHADER } from "./skyShader";
