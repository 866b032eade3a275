import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { countQuarterTurns, MAX_QUARTER_TURNS } from "./wheelAngles";
import { useFrameValue } from "./useFrameValue";

const TURN_FRACTIONS = ["0", "¼", "½", "¾", "1", "1¼"];

const selectWheelRad = (state) => state.wheelRad;

/**
 * Returns the steering wheel's angle as the shared value `wheelRad`. The position that it is turning
 * to, `getIntendedRad()`, is returned in quarter turns, as `text`, and as `shortText` for the hub.
 */
export const useWheelPosition = (drivingModel, getIntendedRad) => {
	const { t } = useTranslation();
	const wheelRad = useFrameValue(drivingModel, selectWheelRad);
	const quarterTurnCount = useSyncExternalStore(drivingModel.subscribeToFrames, () =>
		countQuarterTurns(getIntendedRad()),
	);
	const magnitude = Math.abs(quarterTurnCount);
	const side = quarterTurnCount > 0 ? "Left" : "Right";
	const amount = magnitude === MAX_QUARTER_TURNS ? "full" : "partial";
	const position = magnitude === 0 ? "straight" : `${amount}${side}`;
	const values = { turns: TURN_FRACTIONS[magnitude], count: Math.ceil(magnitude / 4) };

	return {
		wheelRad,
		quarterTurnCount,
		text: t(`driving.wheel.position.${position}`, values),
		shortText: t(`driving.wheel.hub.${position}`, values),
	};
};
