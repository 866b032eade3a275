import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { useWindowClass } from "../../hooks/useWindowClass";
import { clamp } from "../../simulation/geometry/scalars";
import { DiagramCar } from "../diagrams/DiagramCar";
import { DiagramPath } from "../diagrams/DiagramPath";
import { LayoutDiagram } from "../diagrams/LayoutDiagram";
import { MovingCar } from "../diagrams/MovingCar";
import { interpolatePose } from "../diagrams/poses";
import { WorldSvg } from "../diagrams/WorldSvg";
import { IconButton } from "../IconButton";
import { Panel } from "../Panel";
import { Slider } from "../Slider";
import { ReplayLegend } from "./ReplayLegend";
import { ReplayMarkerLayer } from "./ReplayMarkerLayer";
import { ReplayRoadUser } from "./ReplayRoadUser";

const MIN_ASPECT_RATIO = 1.4;
const MAX_ASPECT_RATIO = 1.9;
/** Keeps the replay's controls in view on a phone in landscape. */
const LANDSCAPE_HEIGHT = 168;

const ReplayDiagram = memo(function ReplayDiagram({ layout, geometry, fraction }) {
	const { t } = useTranslation();
	const { isLandscapePhone } = useWindowClass();
	const { poses, region } = geometry;
	const pose = useDerivedValue(() => interpolatePose(poses, fraction.get() * (poses.length - 1)));
	const timeS = useDerivedValue(() => pose.get().timeS);
	const aspectRatio = clamp(
		(region.maxX - region.minX) / (region.maxY - region.minY),
		MIN_ASPECT_RATIO,
		MAX_ASPECT_RATIO,
	);

	return (
		<LayoutDiagram
			layout={layout}
			region={region}
			label={t("review.replay.label")}
			style={isLandscapePhone ? { height: LANDSCAPE_HEIGHT } : { aspectRatio }}
			overlay={
				<>
					<MovingCar vehicle={layout.vehicle} pose={pose} />
					{geometry.roadUsers.map((roadUser) => (
						<ReplayRoadUser key={roadUser.actorType} {...roadUser} timeS={timeS} />
					))}
					<WorldSvg>
						<DiagramPath points={geometry.drivenPoints} color="markerText" widthPt={5} />
						<DiagramPath points={geometry.drivenPoints} />
						<DiagramPath points={geometry.idealPoints} color="idealPath" widthPt={2.5} isDashed />
						<ReplayMarkerLayer markers={geometry.markers} region={region} />
					</WorldSvg>
				</>
			}
		>
			<DiagramCar vehicle={layout.vehicle} pose={geometry.idealEndPose} color="idealPath" isGhost />
		</LayoutDiagram>
	);
});

/** The animated top-down `replay` from useReplay beside the ideal path, with its controls. */
export const ReplayPanel = ({ layout, replay: { geometry, playback } }) => {
	const { t } = useTranslation();
	const command = playback.isPlaying ? "pause" : "play";

	return (
		<Panel style={styles.panel}>
			<ReplayDiagram layout={layout} geometry={geometry} fraction={playback.fraction} />
			<View style={styles.controls}>
				<IconButton
					icon={command}
					tone="action"
					label={t(`review.replay.${command}`)}
					onPress={playback.togglePlaying}
				/>
				<Slider
					fraction={playback.fraction}
					onChange={playback.seekTo}
					onStep={playback.seekByStep}
					aria-label={t("review.replay.position")}
					aria-valuemin={0}
					aria-valuemax={100}
					aria-valuenow={playback.percent}
				/>
			</View>
			<ReplayLegend markers={geometry.markers} />
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { padding: 8 },
	controls: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: 8, marginRight: 4 },
});
