import { useTranslation } from "react-i18next";
import { hasAid } from "../../simulation/scenario";
import { SceneInset } from "./SceneInset";
import { SensorInset } from "./SensorInset";

/** The top-down view, the backup camera and the sensors. A tap swaps a view with the main one. */
export const AidInsets = ({
	drivingModel,
	screenLayout: { frames, enlargedCamera },
	step,
	isCameraOn,
	mainViewName,
	onSelectMainView,
}) => {
	const { t } = useTranslation();
	const { scenario, layout } = drivingModel.simulation.lesson;
	const hasView360 = hasAid(scenario, "view360");

	const getButtonProps = (viewName) => ({
		label: t(`driving.inset.enlarge.${viewName}`),
		badgeIcon: "expand",
		// With the spot on the right, the car starts in the top left corner of the top-down view.
		isBadgeAtBottom: viewName === "topDown" && layout.roadSign > 0,
		isHighlighted: step?.gaze === viewName,
		onPress: () => onSelectMainView(viewName),
	});

	const renderInset = (viewName, frame) => (
		<SceneInset frame={frame} {...getButtonProps(viewName === mainViewName ? "seat" : viewName)} />
	);

	const getSensorProps = () => {
		if (!hasView360)
			return { frame: frames.sensors, label: t("driving.inset.sensors"), hasSymbol: true };
		return mainViewName === "view360"
			? { frame: frames.main, label: t("names.aid.view360"), isEnlarged: true }
			: { frame: frames.sensors, ...getButtonProps("view360") };
	};

	return (
		<>
			{frames.topDown && renderInset("topDown", frames.topDown)}
			{isCameraOn && renderInset("camera", frames.camera)}
			{mainViewName === "camera" && (
				<SceneInset
					frame={enlargedCamera}
					label={t("driving.inset.camera")}
					badgeIcon="videocam"
					isHighlighted={step?.gaze === "camera"}
				/>
			)}
			{mainViewName === "view360" && renderInset("view360", frames.sensors)}
			{frames.sensors && <SensorInset drivingModel={drivingModel} {...getSensorProps()} />}
		</>
	);
};
