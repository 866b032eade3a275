import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { getBeepIntervalS } from "../../simulation/attempt";
import { hasAid } from "../../simulation/scenario";

/** Sounds the parking sensors in the direction of the gear while `isAudible`. */
export const useSensorBeeps = ({ simulation, subscribeToFrames }, isAudible) => {
	const { beeper } = useServices();
	const hasSensors = hasAid(simulation.lesson.scenario, "beeps");

	useEffect(() => (hasSensors ? beeper.loadTones() : undefined), [beeper, hasSensors]);

	useEffect(() => {
		if (!isAudible) return undefined;
		const updateBeeper = () => {
			const { gear, sensors } = simulation.state;
			const intervalS = getBeepIntervalS(sensors.nearestM);
			if (intervalS === null) beeper.stop();
			else beeper.start(gear === "reverse" ? "rear" : "front", intervalS);
		};
		updateBeeper();
		const unsubscribe = subscribeToFrames(updateBeeper);
		return () => {
			unsubscribe();
			beeper.stop();
		};
	}, [beeper, simulation, subscribeToFrames, isAudible]);
};
