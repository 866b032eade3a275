import { useEffect, useEffectEvent } from "react";

/** Calls `listener(event)` for each of the simulation's discrete events of `eventType`. */
export const useSimulationEvent = (simulation, eventType, listener) => {
	const handleEvent = useEffectEvent(listener);

	useEffect(
		() =>
			simulation.subscribe((event) => {
				if (event.eventType === eventType) handleEvent(event);
			}),
		[simulation, eventType],
	);
};
