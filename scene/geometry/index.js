export { MeshBuilder } from "./MeshBuilder";
export { createSurface, isDecal, LAMPS, mixColors, scaleColor } from "./surface";
export { createMesh } from "./createMesh";
export {
	getBoxOutline,
	getCenteredRectangle,
	getCircleOutline,
	getEllipseOutline,
	getPolarPoint,
	getRectangleOutline,
	getRing,
	roundCorners,
} from "./outlines";
export { createCullerGroup } from "./culling/createCullerGroup";
export { DRIVING_TOLERANCE } from "./culling/createCullingView";
export { createMeshCuller } from "./culling/createMeshCuller";
export { createMovingSection, createSection } from "./culling/sections";
