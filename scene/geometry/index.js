export { MeshBuilder } from "./MeshBuilder";
export { createSurface, LAMPS, mixColors, scaleColor } from "./surface";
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
export { createMeshCuller, createMovingSection, createSection } from "./createMeshCuller";
