import { Children, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowClass } from "../../hooks/useWindowClass";
import { ActionButton } from "../ActionButton";
import { TileGrid } from "../TileGrid";

/** More cards than this would push the history out of reach. */
const COLLAPSED_CARD_COUNT = 2;

/** The first cards of `children`, and a button with `expandLabel` that shows the rest. */
export const CollapsedCardGrid = ({ expandLabel, children }) => {
	const { t } = useTranslation();
	const { isWide } = useWindowClass();
	const [isExpanded, setIsExpanded] = useState(false);
	const cards = Children.toArray(children);

	return (
		<>
			<TileGrid columnCount={isWide ? 2 : 1}>
				{isExpanded ? cards : cards.slice(0, COLLAPSED_CARD_COUNT)}
			</TileGrid>
			{cards.length > COLLAPSED_CARD_COUNT && (
				<ActionButton
					variant="secondary"
					aria-expanded={isExpanded}
					icon={isExpanded ? "chevron-up" : "chevron-down"}
					label={isExpanded ? t("progress.showFewer") : expandLabel}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</>
	);
};
