export { MeshBuilder } from "./MeshBuilder";
export { createSurface, LAMPS, mixColors, scaleColor } from "./surface";
export { createMesh } from "./createMesh";
export { getBoxOutline, getEllipseOutline, getRectangleOutline, getRing } from "./outlines";
export { createRandom } from "./random";
export { createSceneryMesh } from "./createSceneryMesh";
