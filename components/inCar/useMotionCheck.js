import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";

/** Watches the speed while `isEnabled`. A warning outlasts the motion, until `dismissWarning()`. */
export const useMotionCheck = (isEnabled) => {
	const { motion } = useServices();
	const [status, setStatus] = useState(null);
	const [hasWarning, setHasWarning] = useState(false);

	useEffect(() => {
		if (!isEnabled) return undefined;
		return motion.watch((nextStatus) => {
			setStatus(nextStatus);
			if (nextStatus === "moving") setHasWarning(true);
		});
	}, [isEnabled, motion]);

	return { status, hasWarning, dismissWarning: () => setHasWarning(false) };
};
