import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { profileChanged } from "../../store/profileSlice";
import { selectProfile } from "../../store/selectors";
import { subscribeToAppState } from "../../utils/appState";

/**
 * Pauses the attempt while `dialog` is set: { page: "menu" | "help" | "restart" | "leave" }, with the
 * blocked navigation `action` on the "leave" page. The first drive opens on the help page, leaving
 * the app opens the menu, and leaving the screen asks first when the attempt `hasProgress`.
 */
export const useAttemptPause = ({ view, controls, hasProgress }) => {
	const dispatch = useDispatch();
	const controlsHelpSeen = useSelector((state) => selectProfile(state).controlsHelpSeen);
	const [dialog, setDialog] = useState(controlsHelpSeen ? null : { page: "help" });
	const isPaused = dialog !== null;

	const pause = useCallback(() => setDialog((current) => current ?? { page: "menu" }), []);

	const resume = () => {
		if (!controlsHelpSeen) dispatch(profileChanged({ controlsHelpSeen: true }));
		setDialog(null);
	};

	usePreventRemove(hasProgress, ({ data }) => setDialog({ page: "leave", action: data.action }));

	useEffect(() => {
		return subscribeToAppState((appState) => {
			if (appState !== "active") pause();
		});
	}, [pause]);

	useEffect(() => {
		controls.releaseAll();
		view.setPaused(isPaused);
	}, [controls, view, isPaused]);

	return { dialog, pause, resume, showPage: (page) => setDialog({ page }) };
};
