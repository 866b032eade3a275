import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { GLANCE_GAZES, MIN_LOOK_S } from "../../simulation/safety/looks";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE } from "../../theme/driving";
import { Icon } from "../Icon";
import { ButtonGroup, GROUP_ITEM_STYLE } from "./ButtonGroup";
import { ControlText } from "./ControlText";
import { GestureButton } from "./GestureButton";

const ICON_SIZE = 20;
const CONE_ROTATIONS_DEG = { shoulderL: 50, rearWindow: 0, shoulderR: -50 };

/** An eye, with its field of view as seen from above. */
const GlanceIcon = ({ gaze }) => (
	<Svg aria-hidden width={1.6 * ICON_SIZE} height={ICON_SIZE} viewBox="-16 -5 32 20">
		<Path
			d="M0 0L-7.6 12.9A15 15 0 0 0 7.6 12.9Z"
			transform={`rotate(${CONE_ROTATIONS_DEG[gaze]})`}
			fill={DRIVING_PALETTE.actionText}
		/>
		<Path
			d="M-8 0Q0 -9 8 0Q0 9 -8 0Z"
			fill={DRIVING_PALETTE.primaryText}
			stroke={DRIVING_PALETTE.panelBackground}
		/>
		<Circle r={2.4} fill={DRIVING_PALETTE.panelBackground} />
	</Svg>
);

/** Both shoulders and the rear window. A button shows a check mark once its look counts. */
export const GlanceButtons = ({ drivingModel, frame, highlightedGaze, onSelect }) => {
	const { t } = useTranslation();
	const { state } = drivingModel.simulation;
	const countedGaze = useSyncExternalStore(drivingModel.subscribeToFrames, () =>
		state.gazeDurationS >= MIN_LOOK_S ? state.gaze : null,
	);

	return (
		<ButtonGroup frame={frame}>
			{GLANCE_GAZES.map((gaze) => (
				<GestureButton
					key={gaze}
					label={t(`safety.glance.${gaze}.label`)}
					aria-current={gaze === highlightedGaze}
					onPress={() => onSelect(gaze)}
					style={[GROUP_ITEM_STYLE, gaze === highlightedGaze && HIGHLIGHT_STYLE]}
				>
					<View style={styles.icon}>
						{gaze === countedGaze ? (
							<Icon name="checkmark-circle" size={ICON_SIZE} color="successColor" />
						) : (
							<GlanceIcon gaze={gaze} />
						)}
					</View>
					<ControlText isSmall style={styles.text}>
						{t(`safety.glance.${gaze}.text`)}
					</ControlText>
				</GestureButton>
			))}
		</ButtonGroup>
	);
};

const styles = StyleSheet.create({
	icon: { height: ICON_SIZE, justifyContent: "center" },
	text: { letterSpacing: -0.3 },
});
