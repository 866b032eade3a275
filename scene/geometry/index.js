export { MeshBuilder } from "./MeshBuilder";
export { createSurface, LAMPS, mixColors, scaleColor } from "./surface";
