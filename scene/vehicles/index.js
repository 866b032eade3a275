export { addCar } from "./addCar";
export { CAR_PAINT_COLORS } from "./surfaces";
