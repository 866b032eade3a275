import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { MIRROR_GAZES } from "../../simulation/body";
import { seatChanged } from "../../store/profileSlice";
import { selectSeat } from "../../store/selectors";
import { MirrorTiltSwitch } from "./MirrorTiltSwitch";
import { SceneInset } from "./SceneInset";

/** The three mirrors. In reverse, the one on the curb side has the switch that tilts it. */
export const MirrorInsets = ({
	drivingModel: { simulation, view },
	frames,
	gear,
	highlightedGaze,
	onLook,
}) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const isTiltEnabled = useSelector((state) => selectSeat(state).isCurbMirrorTilted);

	useEffect(() => view.setMirrorTiltEnabled(isTiltEnabled), [view, isTiltEnabled]);

	const lookAtMirror = (gaze) => {
		onLook();
		view.lookAtGaze(gaze);
	};

	return (
		<>
			{MIRROR_GAZES.map((gaze) => (
				<SceneInset
					key={gaze}
					frame={frames[gaze]}
					label={t(`lesson.gaze.${gaze}`)}
					isHighlighted={gaze === highlightedGaze}
					onPress={() => lookAtMirror(gaze)}
				/>
			))}
			{gear === "reverse" && (
				<MirrorTiltSwitch
					frames={frames}
					side={simulation.lesson.layout.maneuver.side}
					value={isTiltEnabled}
					onChange={(isCurbMirrorTilted) => dispatch(seatChanged({ isCurbMirrorTilted }))}
				/>
			)}
		</>
	);
};
