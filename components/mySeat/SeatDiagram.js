import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { DEFAULT_SCENARIO, getManeuver } from "../../simulation";
import { getDriverView } from "../../simulation/body";
import { createVehicle } from "../../simulation/vehicle";
import { ITEM_GAP, PANEL_RADIUS } from "../../theme/metrics";
import { SeatSideView } from "./SeatSideView";
import { SeatTopView } from "./SeatTopView";

/** One step moves the eye by about 3 cm, which would hardly show at this scale. */
const magnifySteps = (seat) => ({
	...seat,
	heightStep: 1.5 * seat.heightStep,
	positionStep: 2 * seat.positionStep,
});

export const SeatDiagram = ({ car, seat }) => {
	const { actionTint, borderColor } = usePalette();
	const frameStyle = [styles.frame, { backgroundColor: actionTint, borderColor }];
	const vehicle = createVehicle(car);
	const view = getDriverView(vehicle, magnifySteps(seat), getManeuver(DEFAULT_SCENARIO.maneuverId));

	return (
		<View aria-hidden style={styles.row}>
			<View style={[frameStyle, styles.sideView]}>
				<SeatSideView view={view} />
			</View>
			<View style={[frameStyle, styles.topView]}>
				<SeatTopView vehicle={vehicle} view={view} />
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	row: { height: 160, flexDirection: "row", gap: ITEM_GAP },
	frame: { borderRadius: PANEL_RADIUS, borderWidth: 1, overflow: "hidden" },
	sideView: { flex: 3 },
	topView: { flex: 1 },
});
