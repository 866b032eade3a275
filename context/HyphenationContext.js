import { createContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { createHyphenator } from "../utils/hyphenation";
import { classifyWindow } from "../utils/windowClass";

/** The function that hyphenates a text in the user's language; null unless large text needs it. */
export const HyphenationContext = createContext(null);

export const HyphenationProvider = ({ children }) => {
	const { t } = useTranslation();
	const { isNarrow } = classifyWindow(useWindowDimensions());
	const hyphenateText = useMemo(
		() => (isNarrow ? createHyphenator(t("common.hyphenationPrefixes").split(", ")) : null),
		[isNarrow, t],
	);

	return <HyphenationContext value={hyphenateText}>{children}</HyphenationContext>;
};
