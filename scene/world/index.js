export { createWorld } from "./createWorld";
