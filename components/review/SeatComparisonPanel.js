import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStepDescription } from "../../hooks/useStepDescription";
import { useWindowClass } from "../../hooks/useWindowClass";
import { SeatComparison } from "../../scene/SeatComparison";
import { MIRROR_GAZES } from "../../simulation/body";
import { moveStepEnd } from "../../simulation/scoring/turnTimings";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { AttemptPreload } from "./AttemptPreload";
import { toPose } from "./replayGeometry";

const VIEWPORT_GAP = 8;
const LABELS = [
	{ name: "actual", icon: "alert-circle", color: "warningColor" },
	{ name: "expected", icon: "checkmark-circle", color: "successColor" },
];

/** What the learner saw at the turn of `timing`, beside what they should have seen. */
export const SeatComparisonPanel = ({ attempt, timing }) => {
	const { layout, plan, path } = attempt;
	const { t } = useTranslation();
	const { isLandscapePhone } = useWindowClass();
	const [sceneStatus, setSceneStatus] = useState("loading");
	const step = useMemo(
		() => moveStepEnd(plan.steps[timing.stepIndex], timing.cuePose),
		[plan, timing],
	);
	const actualPose = useMemo(() => toPose(path[timing.pathIndex]), [path, timing]);
	const { gazeLabel } = useStepDescription(step, layout);

	// A version 1 attempt has no cuePose, and its mirrors were aimed differently.
	if (sceneStatus === "failed" || (!timing.cuePose && MIRROR_GAZES.includes(step.gaze)))
		return null;

	return (
		<Section title={t("review.seat.title", { stepNumber: step.index + 1 })}>
			<Panel collapsable={false} style={styles.panel}>
				<AppText variant="secondaryStrong" style={styles.gaze}>
					{gazeLabel}
				</AppText>
				<View
					accessible
					role="img"
					aria-label={t("review.seat.label")}
					collapsable={false}
					style={isLandscapePhone ? styles.shortViewports : styles.viewports}
				>
					<SeatComparison
						layout={layout}
						step={step}
						actualPose={actualPose}
						gapPt={VIEWPORT_GAP}
						onReady={() => setSceneStatus("ready")}
						onError={() => setSceneStatus("failed")}
						style={StyleSheet.absoluteFill}
					/>
				</View>
				<View style={styles.labels}>
					{LABELS.map(({ name, icon, color }) => (
						<View key={name} style={styles.label}>
							<Icon name={icon} size={16} color={color} />
							<AppText variant="secondaryStrong" color={color} style={styles.labelText}>
								{t(`review.seat.${name}`)}
							</AppText>
						</View>
					))}
				</View>
			</Panel>
			{sceneStatus === "ready" && <AttemptPreload attempt={attempt} />}
		</Section>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 8, padding: 8, paddingVertical: 10 },
	gaze: { textAlign: "center" },
	viewports: { aspectRatio: 2.3 },
	shortViewports: { aspectRatio: 3.1 },
	labels: { flexDirection: "row", gap: VIEWPORT_GAP },
	label: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 },
	labelText: { flexShrink: 1 },
});
