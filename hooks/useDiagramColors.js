import { usePalette } from "../context/PaletteContext";
import { DARK_DIAGRAM_COLORS, LIGHT_DIAGRAM_COLORS } from "../theme/diagram";

export const useDiagramColors = () =>
	usePalette().isDark ? DARK_DIAGRAM_COLORS : LIGHT_DIAGRAM_COLORS;
