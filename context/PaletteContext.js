import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";
import { selectProfile } from "../store/selectors";
import { DARK_PALETTE, LIGHT_PALETTE } from "../theme/palettes";

export const PaletteContext = createContext(LIGHT_PALETTE);

export const getSchemePalette = (scheme) => (scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE);

export const PaletteProvider = ({ children }) => {
	const systemScheme = useColorScheme();
	const appearance = useSelector((state) => selectProfile(state).appearance);
	const scheme = appearance === "system" ? systemScheme : appearance;

	return <PaletteContext value={getSchemePalette(scheme)}>{children}</PaletteContext>;
};

export const usePalette = () => useContext(PaletteContext);
