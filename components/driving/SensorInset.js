import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFrameChange } from "./useFrameChange";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { SceneInset } from "./SceneInset";
import { SENSOR_BANDS, SensorArcs } from "./SensorArcs";

const selectStandstillDistanceM = (state) => (state.speedMps === 0 ? state.sensors.nearestM : null);

/** The distance arcs, around the car in the 360° view or around a symbol. */
export const SensorInset = ({
	drivingModel,
	label: name,
	hasSymbol,
	isEnlarged,
	...insetProps
}) => {
	const { t } = useTranslation();
	const { formatSpokenDistance } = useUnitFormat();
	const [nearestBand, setNearestBand] = useState(undefined);

	// While the car moves, the beeps give the distance and the label causes no React commit.
	useFrameChange(drivingModel, selectStandstillDistanceM, (distanceM) => {
		if (distanceM === null) return;
		setNearestBand(SENSOR_BANDS.find(({ maxDistanceM }) => distanceM <= maxDistanceM));
	});

	const label = nearestBand
		? t("driving.inset.obstacleWithin", {
				name,
				distance: formatSpokenDistance(nearestBand.maxDistanceM),
			})
		: name;

	return (
		<SceneInset label={label} isOpaque={hasSymbol} isBorderless={isEnlarged} {...insetProps}>
			<SensorArcs drivingModel={drivingModel} hasSymbol={hasSymbol} isEnlarged={isEnlarged} />
		</SceneInset>
	);
};
