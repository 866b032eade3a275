import { useWindowDimensions } from "react-native";
import { classifyWindow } from "../utils/windowClass";

export const useWindowClass = () => classifyWindow(useWindowDimensions());
