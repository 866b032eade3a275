import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PaletteContext } from "../../context/PaletteContext";
import { DrivingScene } from "../../scene/DrivingScene";
import { MIRROR_GAZES } from "../../simulation/body";
import { hasAid } from "../../simulation/scenario";
import { DRIVING_PALETTE } from "../../theme/driving";
import { ScreenHeader } from "../ScreenHeader";
import { getFrameStyle } from "./layout/rectangles";
import { LookButton, LookSurface } from "./LookControls";
import { OverlayButton } from "./OverlayButton";
import { SceneInset } from "./SceneInset";
import { SceneUnavailable } from "./SceneUnavailable";
import { SensorInset } from "./SensorInset";
import { StatusPill } from "./StatusPill";

/**
 * What the Simulator and the Demo share: the 3D view with its mirrors, insets and top bar. The
 * head turns to `step` and its gaze is highlighted. `children` are the controls; they appear with
 * the first frame. `onSwapViews` makes the top-down inset a button.
 */
export const DrivingView = ({
	drivingModel,
	screenLayout: { frames, sceneHeight, controlPanelTop },
	modeName,
	onPause,
	gear,
	step,
	isTopDownMain = false,
	onSwapViews,
	dialog,
	children,
}) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const safeInsets = useSafeAreaInsets();
	const [sceneStatus, setSceneStatus] = useState("loading");
	const { simulation, view } = drivingModel;
	const { scenario, layout } = simulation.lesson;
	const hasView360 = hasAid(scenario, "view360");
	const hasTopDown = Boolean(frames.topDown);

	const viewports = useMemo(() => {
		const { main, mirrorL, mirrorR, interior, topDown, camera, sensors } = frames;
		const view360 = hasView360 ? sensors : undefined;
		return { main, mirrorL, mirrorR, interior, topDown, camera, view360 };
	}, [frames, hasView360]);

	useEffect(() => {
		view.showStep(step);
		if (!step) view.lookAhead();
	}, [view, step]);

	useEffect(() => {
		view.setPathVisible(hasTopDown);
		view.setMainView(isTopDownMain ? "topDown" : "seat");
	}, [view, hasTopDown, isTopDownMain]);

	const lookAtMirror = (gaze) => {
		if (isTopDownMain) onSwapViews();
		view.lookAtGaze(gaze);
	};

	const hasFailed = sceneStatus === "failed";
	const menuButton = onPause
		? { icon: "pause", label: t("driving.pause.open"), onPress: onPause }
		: { icon: "chevron-back", label: t("common.back"), onPress: navigation.goBack };
	const swapLabelKey = isTopDownMain ? "showSeat" : "showTopDown";

	return (
		<PaletteContext value={DRIVING_PALETTE}>
			<View collapsable={false} style={styles.screen}>
				<StatusBar style="light" />
				{hasFailed && <ScreenHeader title={modeName} />}
				<View collapsable={false} style={hasFailed ? styles.screen : { height: sceneHeight }}>
					{hasFailed ? (
						<SceneUnavailable onRetry={() => setSceneStatus("loading")} />
					) : (
						<DrivingScene
							simulation={simulation}
							view={view}
							viewports={viewports}
							onFrame={drivingModel.notifyFrameListeners}
							onReady={() => setSceneStatus("ready")}
							onError={() => setSceneStatus("failed")}
							style={StyleSheet.absoluteFill}
						/>
					)}
					{sceneStatus === "ready" && <LookSurface view={view} />}
				</View>
				{sceneStatus === "loading" && (
					<ActivityIndicator
						size="large"
						color={DRIVING_PALETTE.actionText}
						accessibilityLabel={t("driving.loading")}
						style={StyleSheet.absoluteFill}
					/>
				)}
				{!hasFailed && (
					<>
						<View style={[styles.statusBarScrim, { height: safeInsets.top }]} />
						<OverlayButton {...menuButton} style={getFrameStyle(frames.menuButton)} />
					</>
				)}
				{sceneStatus === "ready" && (
					<>
						<View style={[styles.controlPanel, { top: controlPanelTop }]} />
						<LookButton drivingModel={drivingModel} step={step} frame={frames.lookButton} />
						<StatusPill modeName={modeName} layout={layout} frame={frames.status} />
						{MIRROR_GAZES.map((gaze) => (
							<SceneInset
								key={gaze}
								frame={frames[gaze]}
								label={t(`lesson.gaze.${gaze}`)}
								isHighlighted={step?.gaze === gaze}
								onPress={() => lookAtMirror(gaze)}
							/>
						))}
						{hasTopDown && (
							<SceneInset
								frame={frames.topDown}
								label={t(`driving.inset.${onSwapViews ? swapLabelKey : "topDown"}`)}
								badgeIcon={onSwapViews && "expand"}
								onPress={onSwapViews}
							/>
						)}
						{frames.camera && gear === "reverse" && (
							<SceneInset
								frame={frames.camera}
								label={t("driving.inset.camera")}
								badgeIcon="videocam"
								isHighlighted={step?.gaze === "camera"}
							/>
						)}
						{frames.sensors && (
							<SensorInset
								drivingModel={drivingModel}
								frame={frames.sensors}
								hasView360={hasView360}
							/>
						)}
						{children}
					</>
				)}
				{dialog}
			</View>
		</PaletteContext>
	);
};

const styles = StyleSheet.create({
	screen: { flex: 1, overflow: "hidden", backgroundColor: DRIVING_PALETTE.pageBackground },
	statusBarScrim: {
		position: "absolute",
		top: 0,
		width: "100%",
		backgroundColor: DRIVING_PALETTE.statusBarScrim,
	},
	controlPanel: {
		position: "absolute",
		bottom: 0,
		width: "100%",
		backgroundColor: DRIVING_PALETTE.pageBackground,
	},
});
