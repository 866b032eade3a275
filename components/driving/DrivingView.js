import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PaletteContext } from "../../context/PaletteContext";
import { DrivingScene } from "../../scene/DrivingScene";
import { hasAid } from "../../simulation/scenario";
import { DRIVING_PALETTE } from "../../theme/driving";
import { ScreenHeader } from "../ScreenHeader";
import { AidInsets } from "./AidInsets";
import { getFrameStyle } from "./layout/rectangles";
import { LookButton, LookSurface } from "./LookControls";
import { MirrorInsets } from "./MirrorInsets";
import { OverlayButton } from "./OverlayButton";
import { SceneUnavailable } from "./SceneUnavailable";
import { StatusPill } from "./StatusPill";
import { useViewDirection } from "./useViewDirection";

/**
 * What the Simulator and the Demo share: the 3D view with its mirrors, insets and top bar. The
 * head turns to `step` and its gaze, or that of `checkAction`, is highlighted. `children` are the
 * controls; they appear with the first frame.
 */
export const DrivingView = ({
	drivingModel,
	screenLayout,
	modeName,
	Status = StatusPill,
	onPause,
	gear,
	step,
	checkAction,
	dialog,
	children,
}) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const safeInsets = useSafeAreaInsets();
	const [sceneStatus, setSceneStatus] = useState("loading");
	const { simulation, view } = drivingModel;
	const { frames, enlargedCamera, sceneHeight, controlPanelTop } = screenLayout;
	const { scenario, layout } = simulation.lesson;
	const hasView360 = hasAid(scenario, "view360");
	const hasTopDown = Boolean(frames.topDown);
	const isCameraOn = Boolean(frames.camera) && gear === "reverse";
	const { mainViewName, selectMainView } = useViewDirection({ drivingModel, step, isCameraOn });

	const viewports = useMemo(() => {
		const { main, mirrorL, mirrorR, interior, topDown, camera, sensors } = frames;
		const view360 = hasView360 ? sensors : undefined;
		return { main, mirrorL, mirrorR, interior, topDown, camera, enlargedCamera, view360 };
	}, [frames, enlargedCamera, hasView360]);

	useEffect(() => view.setPathVisible(hasTopDown), [view, hasTopDown]);

	const showSeatView = () => selectMainView("seat");

	const hasFailed = sceneStatus === "failed";
	const menuButton = onPause
		? { icon: "pause", label: t("driving.pause.open"), onPress: onPause }
		: { icon: "chevron-back", label: t("common.back"), onPress: navigation.goBack };

	return (
		<PaletteContext value={DRIVING_PALETTE}>
			<View collapsable={false} style={[styles.screen, hasFailed && styles.page]}>
				<StatusBar style="light" />
				{hasFailed && <ScreenHeader title={modeName} />}
				<View collapsable={false} style={hasFailed ? styles.screen : { height: sceneHeight }}>
					{hasFailed ? (
						<SceneUnavailable onRetry={() => setSceneStatus("loading")} />
					) : (
						<DrivingScene
							simulation={simulation}
							view={view}
							height={sceneHeight}
							viewports={viewports}
							onFrame={drivingModel.notifyFrameListeners}
							onReady={() => setSceneStatus("ready")}
							onError={() => setSceneStatus("failed")}
						/>
					)}
					{sceneStatus === "ready" && (
						<LookSurface
							view={view}
							onTap={mainViewName === "seat" ? view.lookAhead : showSeatView}
						/>
					)}
				</View>
				{!hasFailed && <View style={styles.page} />}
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
						<LookButton
							drivingModel={drivingModel}
							step={step}
							frame={frames.lookButton}
							onLook={showSeatView}
						/>
						<Status
							drivingModel={drivingModel}
							modeName={modeName}
							layout={layout}
							frame={frames.status}
						/>
						<MirrorInsets
							drivingModel={drivingModel}
							frames={frames}
							gear={gear}
							highlightedGaze={(checkAction ?? step)?.gaze}
							onLook={showSeatView}
						/>
						<AidInsets
							drivingModel={drivingModel}
							screenLayout={screenLayout}
							step={step}
							isCameraOn={isCameraOn}
							mainViewName={mainViewName}
							onSelectMainView={selectMainView}
						/>
						{children}
					</>
				)}
				{dialog}
			</View>
		</PaletteContext>
	);
};

const styles = StyleSheet.create({
	// The scene lies under the navigator, so a background here would hide it.
	screen: { flex: 1, overflow: "hidden" },
	page: { flex: 1, backgroundColor: DRIVING_PALETTE.pageBackground },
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
