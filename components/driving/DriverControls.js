import { useSyncExternalStore } from "react";
import { useServices } from "../../context/ServicesContext";
import { GearSelector } from "./GearSelector";
import { GlanceButtons } from "./GlanceButtons";
import { SteeringWheel } from "./SteeringWheel";
import { Throttle } from "./Throttle";
import { SignalButtons } from "./TurnSignals";
import { WheelButtons } from "./WheelButtons";

/** The driver's controls. In Guided, the control to use next is highlighted. */
export const DriverControls = ({ drivingModel, controls, snapshot, frames }) => {
	const { haptics } = useServices();
	const isThrottlePressed = useSyncExternalStore(
		drivingModel.subscribeToFrames,
		() => drivingModel.simulation.input.isThrottlePressed,
	);
	const { gear, step, instruction, needsGear, needsWheel, signal, checkAction } = snapshot;
	const isPreparing = instruction === "prepare" || instruction === "backOff";
	const neededWheel = isPreparing && needsWheel ? step.wheel : null;

	const getHighlightedGears = () => {
		if (isPreparing) return [needsGear];
		return isThrottlePressed && gear === "neutral" ? ["drive", "reverse"] : [];
	};

	const addHaptic = (action) => (value) => {
		haptics.playEffect("selection");
		action(value);
	};

	return (
		<>
			<GlanceButtons
				drivingModel={drivingModel}
				frame={frames.glanceButtons}
				highlightedGaze={checkAction?.gaze}
				onSelect={addHaptic(controls.glanceAt)}
			/>
			<SignalButtons
				drivingModel={drivingModel}
				frame={frames.signalButtons}
				signal={signal}
				highlightedSignal={checkAction?.signal}
				onToggle={addHaptic(controls.toggleSignal)}
			/>
			<SteeringWheel
				drivingModel={drivingModel}
				controls={controls}
				frame={frames.wheel}
				hasTarget={Boolean(instruction && step)}
				isHighlighted={neededWheel === "unwind"}
			/>
			<WheelButtons
				frame={frames.wheelButtons}
				highlightedWheel={neededWheel}
				onSelect={addHaptic(controls.setWheel)}
			/>
			<GearSelector
				frame={frames.gearSelector}
				gear={gear}
				highlightedGears={getHighlightedGears()}
				onSelect={addHaptic(controls.selectGear)}
			/>
			<Throttle
				controls={controls}
				frame={frames.throttle}
				gear={gear}
				isPressed={isThrottlePressed}
				isHighlighted={instruction === "drive" && !checkAction}
			/>
		</>
	);
};
