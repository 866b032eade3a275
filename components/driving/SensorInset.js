import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { SceneInset } from "./SceneInset";
import { SENSOR_BANDS, SensorArcs } from "./SensorArcs";

/** The distance arcs, around the car in the 360° picture or around a symbol. */
export const SensorInset = ({ session, frame, hasView360 }) => {
	const { t } = useTranslation();
	const { formatSpokenDistance } = useUnitFormat();
	const { sensors } = session.simulation.state;
	const containsNearest = (band) => sensors.nearestM <= band.maxDistanceM;
	const nearestBand = useSyncExternalStore(session.subscribeToFrames, () =>
		SENSOR_BANDS.find(containsNearest),
	);
	const name = t(hasView360 ? "names.aid.view360" : "driving.inset.sensors");
	const label = nearestBand
		? t("driving.inset.obstacleWithin", {
				name,
				distance: formatSpokenDistance(nearestBand.maxDistanceM),
			})
		: name;

	return (
		<SceneInset frame={frame} label={label} isOpaque={!hasView360}>
			<SensorArcs session={session} hasSymbol={!hasView360} />
		</SceneInset>
	);
};
