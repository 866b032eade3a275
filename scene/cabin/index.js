export { createOwnCar } from "./createOwnCar";
