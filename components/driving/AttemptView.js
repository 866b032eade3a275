import { useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useAttemptPause } from "./useAttemptPause";
import { useDrivingKeys } from "./useDrivingKeys";
import { useDrivingLayout } from "./useDrivingLayout";
import { useFinishAttempt } from "./useFinishAttempt";
import { useGuidance } from "./useGuidance";
import { useSensorBeeps } from "./useSensorBeeps";
import { useSignalTick } from "./useSignalTick";
import { createAttemptSimulation } from "../../simulation/attempt";
import { CoachCaption } from "./CoachCaption";
import { ContactWarning } from "./ContactWarning";
import { createDrivingControls } from "./createDrivingControls";
import { createDrivingModel } from "./createDrivingModel";
import { CuePulse } from "./CuePulse";
import { DriverControls } from "./DriverControls";
import { DrivingView } from "./DrivingView";
import { getFrameStyle } from "./layout/rectangles";
import { OverlayButton } from "./OverlayButton";
import { PauseDialog } from "./PauseDialog";
import { ResumedStep } from "./ResumedStep";

/**
 * One attempt, from its first frame to its review. A restart mounts a new one. A road test passes its
 * `modeName`, a `Status` in place of the status pill, and an `Overlay` above the scene.
 */
export const AttemptView = ({
	lesson,
	level,
	resumePoint,
	modeName,
	Status,
	Overlay,
	onRestart,
}) => {
	const { t } = useTranslation();
	const [drivingModel] = useState(() =>
		createDrivingModel(createAttemptSimulation({ lesson, level, resumePoint })),
	);
	const [controls] = useState(() => createDrivingControls(drivingModel));
	const { simulation, view } = drivingModel;
	const snapshot = useSyncExternalStore(simulation.subscribe, simulation.getSnapshot);
	const screenLayout = useDrivingLayout(lesson, level);
	const { frames } = screenLayout;

	const { isFinishing, finish } = useFinishAttempt(simulation, snapshot.status === "ended");
	const hasProgress = snapshot.hasMoved && !isFinishing;
	const { dialog, pause, resume, showPage } = useAttemptPause({
		view,
		controls,
		hasProgress,
		level,
		failure: snapshot.failure,
	});
	const resumedStep = lesson.plan.steps[resumePoint?.stepIndex];
	const isRunning = !dialog && !isFinishing;
	const { message, shownStep } = useGuidance(lesson.layout, snapshot);

	useEffect(
		() => drivingModel.subscribeToFrames(controls.updateHeldInputs),
		[drivingModel, controls],
	);
	useDrivingKeys({ drivingModel, controls, isEnabled: isRunning, onPause: pause });
	useSensorBeeps(drivingModel, isRunning);
	useSignalTick(drivingModel);

	return (
		<DrivingView
			drivingModel={drivingModel}
			screenLayout={screenLayout}
			Status={Status}
			modeName={modeName ?? t(resumePoint ? "names.practice" : `names.level.${level}`)}
			onPause={pause}
			gear={snapshot.gear}
			step={shownStep}
			checkAction={snapshot.checkAction}
			dialog={
				dialog &&
				!isFinishing && (
					<PauseDialog
						dialog={dialog}
						hasProgress={hasProgress}
						onShowPage={showPage}
						onResume={resume}
						onRestart={onRestart}
					/>
				)
			}
		>
			{level === "cues" && <CuePulse drivingModel={drivingModel} frame={frames.main} />}
			{message && (
				<CoachCaption message={message} screenLayout={screenLayout} isAudible={isRunning} />
			)}
			{resumedStep && level !== "guided" && !snapshot.hasMoved && (
				<ResumedStep lesson={lesson} step={resumedStep} frame={frames.main} />
			)}
			{Overlay && (
				<Overlay
					drivingModel={drivingModel}
					snapshot={snapshot}
					screenLayout={screenLayout}
					isRunning={isRunning}
				/>
			)}
			<ContactWarning simulation={simulation} snapshot={snapshot} frame={frames.main} />
			<DriverControls
				drivingModel={drivingModel}
				controls={controls}
				snapshot={snapshot}
				frames={frames}
			/>
			<OverlayButton
				text={t("driving.finish")}
				isPrimary={snapshot.instruction === "finish"}
				isHighlighted={snapshot.instruction === "finish"}
				onPress={finish}
				style={getFrameStyle(frames.finishButton)}
			/>
		</DrivingView>
	);
};
