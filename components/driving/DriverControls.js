import { useSyncExternalStore } from "react";
import { useServices } from "../../context/ServicesContext";
import { GearSelector } from "./GearSelector";
import { SteeringWheel } from "./SteeringWheel";
import { Throttle } from "./Throttle";
import { WheelButtons } from "./WheelButtons";

/** The wheel, the gears and the throttle. In Guided, the control to use next is highlighted. */
export const DriverControls = ({ drivingModel, controls, snapshot, frames }) => {
	const { haptics } = useServices();
	const isThrottlePressed = useSyncExternalStore(
		drivingModel.subscribeToFrames,
		() => drivingModel.simulation.input.isThrottlePressed,
	);
	const { gear, step, instruction, needsGear, needsWheel } = snapshot;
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
				isHighlighted={instruction === "drive"}
			/>
		</>
	);
};
