import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { GapDrill } from "../components/gapDrill/GapDrill";
import { useServices } from "../context/ServicesContext";
import { useCarName } from "../hooks/useCarName";
import { createGapStreet } from "../simulation/gapDrill/gapStreet";
import { DEFAULT_SCENARIO } from "../simulation/scenario";
import { selectActiveCar, selectSeat } from "../store/selectors";

export const GapDrillScreen = ({ navigation, route }) => {
	const { maneuverId } = route.params;
	const { random } = useServices();
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const carName = useCarName(car);
	const [seed, setSeed] = useState(random.createSeed);
	const street = useMemo(
		() => createGapStreet({ scenario: { ...DEFAULT_SCENARIO, maneuverId }, car, seat, seed }),
		[maneuverId, car, seat, seed],
	);

	return (
		<GapDrill
			key={seed}
			street={street}
			subtitle={carName}
			onRepeat={() => setSeed(random.createSeed())}
			onDone={navigation.goBack}
		/>
	);
};
