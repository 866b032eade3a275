import { getBoxClearanceM } from "../../../simulation/geometry/boxes";
import { getVehicleBox } from "../../../simulation/vehicle";
import { advanceFor } from "./driving";

export const getObstacleClearanceM = ({ lesson: { layout }, state }) =>
	Math.min(
		...layout.obstacles.map((obstacle) =>
			getBoxClearanceM(getVehicleBox(layout.vehicle, state.pose), obstacle),
		),
	);

export const runScript = (simulation, script, frameS, afterCommand = () => {}) => {
	for (const { durationS, ...input } of script) {
		Object.assign(simulation.input, input);
		advanceFor(simulation, durationS, frameS);
		afterCommand(simulation);
	}
	return simulation.finish();
};
