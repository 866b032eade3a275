import { useCallback, useState } from "react";
import { clamp } from "../../simulation/geometry/scalars";

const CARD_OFFSETS = { next: 1, repeat: 0, previous: -1, restart: -Infinity };

/**
 * Returns the current In-car card; the one at `stepCount` closes the maneuver. Every command gives a
 * new `readingId`, so that a card is read again even when `cardIndex` stays the same.
 */
export const useCardPosition = (stepCount) => {
	const [position, setPosition] = useState({ cardIndex: 0, readingId: 0 });
	const handleCommand = useCallback(
		(command) =>
			setPosition(({ cardIndex, readingId }) => ({
				cardIndex: clamp(cardIndex + CARD_OFFSETS[command], 0, stepCount),
				readingId: readingId + 1,
			})),
		[stepCount],
	);
	return { ...position, handleCommand };
};
