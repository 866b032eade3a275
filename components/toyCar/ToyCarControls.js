import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useToyCarValue } from "./useToyCarValue";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Slider } from "../Slider";

const ROLL_STEP_M = 0.5;
/** The string key of each announced position, from full left to full right. */
const POSITION_KEYS = [
	"lesson.wheel.fullLeft",
	"names.side.left",
	"lesson.wheel.straight",
	"names.side.right",
	"lesson.wheel.fullRight",
];
const STRAIGHT_INDEX = 2;

const getPositionIndex = ({ steerRad }) =>
	STRAIGHT_INDEX - Math.sign(steerRad) * (Math.abs(steerRad) === MAX_STEER_RAD ? 2 : 1);

const getSliderFraction = (vehicle, { steerRad }) => (1 - steerRad / MAX_STEER_RAD) / 2;

/** Steering and rolling for a mouse, a keyboard or a screen reader, which have no second finger. */
export const ToyCarControls = ({ toyCar, isUpright }) => {
	const { t } = useTranslation();
	const fraction = useToyCarValue(toyCar, "pose", getSliderFraction);
	const positionIndex = useSyncExternalStore(toyCar.subscribe, () =>
		getPositionIndex(toyCar.getState().pose),
	);
	const positionText = t(POSITION_KEYS[positionIndex]);

	const steerToFraction = (value) => toyCar.steerTo((1 - 2 * value) * MAX_STEER_RAD);

	return (
		<View style={styles.row}>
			<View style={styles.steering}>
				<AppText variant="label" maxFontSizeMultiplier={1.3} numberOfLines={1} style={styles.label}>
					{positionText}
				</AppText>
				<Slider
					fraction={fraction}
					originFraction={0.5}
					onChange={steerToFraction}
					onStep={(direction) =>
						steerToFraction((positionIndex + direction) / (POSITION_KEYS.length - 1))
					}
					aria-label={t("toyCar.steering")}
					aria-valuemin={0}
					aria-valuemax={POSITION_KEYS.length - 1}
					aria-valuenow={positionIndex}
					aria-valuetext={positionText}
				/>
			</View>
			<IconButton
				icon={isUpright ? "arrow-down" : "arrow-back"}
				tone="action"
				label={t("toyCar.backward")}
				onPress={() => toyCar.roll(-ROLL_STEP_M)}
			/>
			<IconButton
				icon={isUpright ? "arrow-up" : "arrow-forward"}
				tone="action"
				label={t("toyCar.forward")}
				onPress={() => toyCar.roll(ROLL_STEP_M)}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 8 },
	steering: { flex: 1 },
	label: { textAlign: "center", marginBottom: -6 },
});
