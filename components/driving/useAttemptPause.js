import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { profileChanged } from "../../store/profileSlice";
import { selectProfile } from "../../store/selectors";
import { subscribeToAppState } from "../../utils/appState";

/** The pages that are shown once, each with the profile field that records it. */
const HELP_PAGES = [
	{ page: "help", seenField: "controlsHelpSeen" },
	{ page: "cuePulse", seenField: "cuePulseHelpSeen", level: "cues" },
];

/**
 * Pauses the attempt while `dialog` is set: `{ page }` of PauseDialog, with the blocked navigation
 * `action` on the "leave" page. The first drive opens on the help, a Guided `failure` is reported
 * once, leaving the app opens the menu, and leaving the screen asks first when the attempt `hasProgress`.
 */
export const useAttemptPause = ({ view, controls, hasProgress, level, failure }) => {
	const dispatch = useDispatch();
	const helpPage = useSelector((state) =>
		HELP_PAGES.find(
			(candidate) =>
				!selectProfile(state)[candidate.seenField] && (candidate.level ?? level) === level,
		),
	);
	const [openedDialog, setDialog] = useState(null);
	const [isFailureSeen, setIsFailureSeen] = useState(false);
	const dialog =
		openedDialog ?? helpPage ?? (failure && !isFailureSeen ? { page: "failure", failure } : null);
	const isPaused = dialog !== null;

	const pause = useCallback(() => setDialog((current) => current ?? { page: "menu" }), []);

	const resume = () => {
		if (dialog?.seenField) dispatch(profileChanged({ [dialog.seenField]: true }));
		if (dialog?.failure) setIsFailureSeen(true);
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
