import { getPanelPoint } from "../../simulation/body/greenhouse";
import { addFaceStroke } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

export const WIPE_PERIOD_S = 4;
export const WIPE_DURATION_S = 1.3;
const SWEEP_RAD = 1.45;

/** Returns how far the wipers are from their rest position, from 0 to 1. */
const getSweepFraction = (timeS) => {
	const elapsedS = (timeS % WIPE_PERIOD_S) - (WIPE_PERIOD_S - WIPE_DURATION_S);
	return elapsedS > 0 ? Math.sin((Math.PI * elapsedS) / WIPE_DURATION_S) ** 2 : 0;
};

/** Adds two wipers that rest along the base of the windshield, pointing away from the driver. */
export const addWipers = ({ body, interior: { driverSign } }, parts, isRaining) => {
	const { panel, bottom } = body.windows.windshield;
	const lengthM = bottom.max * 0.8;
	const getPoint = (fraction, v) => [driverSign * lengthM * fraction, v];

	for (const pivotFraction of [0.82, -0.05]) {
		const pivot = getPanelPoint(
			panel,
			driverSign * bottom.max * pivotFraction,
			bottom.z - 0.012,
			-0.03,
		);
		parts.addRotating(
			{ ...pivot, pitchRad: Math.atan(panel.rake) },
			(state) => (isRaining ? -driverSign * SWEEP_RAD * getSweepFraction(state.timeS) : 0),
			(builder) => {
				const arm = [getPoint(0, 0), getPoint(0.25, 0.02), getPoint(0.65, 0.036)];
				addFaceStroke(builder, arm, 0.011, CABIN_SURFACES.lowerTrim);
				addFaceStroke(
					builder,
					[getPoint(0.3, 0.016), getPoint(1, 0.03)],
					0.013,
					CABIN_SURFACES.seal,
				);
			},
		);
	}
};
