import { useEffect, useState, useSyncExternalStore } from "react";
import { useFrameChange } from "./useFrameChange";
import { useSimulationEvent } from "./useSimulationEvent";

/** Leaves the head time to turn before the feature and the part line up. */
const RETURN_DISTANCE_M = 1.2;

const selectIsNearing = (state) => state.speedMps !== 0 && state.remainingM <= RETURN_DISTANCE_M;

/**
 * Directs the head and the main view to `step`, or to a road user that the car waits for. A learner
 * who has looked elsewhere is brought back as the car nears the reference point, and on reaching it.
 * A look into a mirror or over a shoulder shows the seat view for as long as it lasts.
 * Returns `mainViewName` ("seat", "topDown", "camera" or "view360") and `selectMainView(name)`.
 */
export const useViewDirection = ({ drivingModel, step, isCameraOn }) => {
	const { simulation, view } = drivingModel;
	const hazard = useSyncExternalStore(simulation.subscribe, () => simulation.getSnapshot().hazard);
	const [selectedViewName, setSelectedViewName] = useState("seat");
	const [dismissedCameraStep, setDismissedCameraStep] = useState(null);

	const isLookingAround = useSyncExternalStore(
		view.subscribe,
		() => view.state.headTarget === "gaze" && !view.isLookingAhead(),
	);

	const isCameraStep = step?.gaze === "camera" && step !== dismissedCameraStep && !hazard;
	const requestedViewName = isCameraStep ? "camera" : selectedViewName;
	const mainViewName =
		isLookingAround || (requestedViewName === "camera" && !isCameraOn) ? "seat" : requestedViewName;

	const selectMainView = (viewName) => {
		if (isLookingAround && viewName !== "seat") view.endLook();
		setSelectedViewName(viewName);
		setDismissedCameraStep(step?.gaze === "camera" ? step : null);
	};

	const returnToStep = () => {
		if (!step || hazard) return;
		view.showStep(step);
		if (dismissedCameraStep && selectedViewName === "seat") setDismissedCameraStep(null);
	};

	useFrameChange(drivingModel, selectIsNearing, (isNearing) => isNearing && returnToStep());
	useSimulationEvent(simulation, "stepReached", returnToStep);

	useEffect(() => {
		view.showStep(step);
		if (hazard) view.lookAtActor(hazard);
		else if (!step && !view.isGlancing()) view.lookAhead();
	}, [view, step, hazard]);

	useEffect(() => view.setMainView(mainViewName), [view, mainViewName]);

	return { mainViewName, selectMainView };
};
