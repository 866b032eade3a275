import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";

const createKeyBindings = ({ simulation, view }, controls, onPause) => {
	const bindTurn = (direction) => ({
		press: () => controls.startTurning(direction),
		release: () => controls.stopTurning(direction),
	});

	return {
		arrowleft: bindTurn(1),
		arrowright: bindTurn(-1),
		arrowup: { press: controls.pressThrottle, release: controls.releaseThrottle },
		arrowdown: {
			// Players expect this key to brake or reverse, so it never drives forward.
			press: () =>
				simulation.input.gear === "drive" ? controls.releaseThrottle() : controls.pressThrottle(),
			release: controls.releaseThrottle,
		},
		d: { press: () => controls.selectGear("drive") },
		n: { press: () => controls.selectGear("neutral") },
		r: { press: () => controls.selectGear("reverse") },
		q: { press: () => controls.glanceAt("shoulderL") },
		w: { press: view.lookAhead },
		e: { press: () => controls.glanceAt("shoulderR") },
		s: { press: () => controls.glanceAt("rearWindow") },
		1: { press: () => view.lookAtGaze("mirrorL") },
		2: { press: () => view.lookAtGaze("interior") },
		3: { press: () => view.lookAtGaze("mirrorR") },
		x: { press: () => controls.toggleSignal("left") },
		c: { press: () => controls.toggleSignal("right") },
		p: { press: onPause },
	};
};

/** Binds the keyboard, where the device has one, while `isEnabled`. */
export const useDrivingKeys = ({ drivingModel, controls, isEnabled, onPause }) => {
	const { keyboard } = useServices();

	useEffect(() => {
		if (!keyboard || !isEnabled) return undefined;
		const bindings = createKeyBindings(drivingModel, controls, onPause);
		return keyboard.subscribe(Object.keys(bindings), (key, isPressed) =>
			bindings[key][isPressed ? "press" : "release"]?.(),
		);
	}, [keyboard, drivingModel, controls, isEnabled, onPause]);
};
