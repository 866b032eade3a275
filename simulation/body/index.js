export { getCarBody } from "./carBody";
export { getDriverView, getLayoutDriverView, getViewpoint } from "./driverView";
export { getMirrorRay, MIRROR_GAZES, projectToMirror } from "./mirrors";
export { getParts } from "./parts";
export { BODY_STYLES } from "./proportions";
export { getHiddenRangeM, isPointVisible } from "./visibility";
