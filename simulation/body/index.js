export { getCarBody } from "./carBody";
export { getDriverView, getViewpoint } from "./driverView";
export { getMirrorRay, projectToMirror } from "./mirrors";
export { BODY_STYLES } from "./proportions";
export { isPointVisible } from "./visibility";
