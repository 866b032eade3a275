export {
	getAtmosphere,
	STREET_LAMP_HEIGHT_M,
	STREET_LAMP_SPACING_M,
	SUN_DIRECTION,
	VIEW_DISTANCE_M,
} from "./atmosphere";
export { createSceneMaterials } from "./createSceneMaterials";
