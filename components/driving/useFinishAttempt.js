import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { finishAttempt } from "../../store/attemptThunks";

/** The time to read what was hit, before the review replaces a Test that a collision has ended. */
const COLLISION_DISPLAY_MS = 2000;

/**
 * Returns `finish()`, which saves the attempt once however often it is called and opens the review.
 * An attempt that `hasEnded` finishes by itself. One in which nothing happened leaves no record.
 */
export const useFinishAttempt = (simulation, hasEnded) => {
	const dispatch = useDispatch();
	const navigation = useNavigation();
	const { retryLevel } = useRoute().params;
	const { ids } = useServices();
	const [attemptId] = useState(() => ids.createId());
	const [startedAt] = useState(() => new Date().toISOString());
	const [isFinishing, setIsFinishing] = useState(false);

	useEffect(() => {
		if (!hasEnded || isFinishing) return undefined;
		const timeoutId = setTimeout(() => setIsFinishing(true), COLLISION_DISPLAY_MS);
		return () => clearTimeout(timeoutId);
	}, [hasEnded, isFinishing]);

	useEffect(() => {
		if (!isFinishing) return;
		const { hasMoved, status } = simulation.getSnapshot();
		if (!hasMoved && status !== "ended") {
			navigation.goBack();
			return;
		}
		dispatch(finishAttempt({ attemptId, startedAt, result: simulation.finish() })).then(() => {
			if (navigation.isFocused()) navigation.replace("Review", { attemptId, retryLevel });
		});
	}, [isFinishing, dispatch, navigation, retryLevel, simulation, attemptId, startedAt]);

	return { isFinishing, finish: () => setIsFinishing(true) };
};
