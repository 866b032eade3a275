import { formatSvg } from "./svgPaths";

/**
 * Positions along the body as fractions of its length, from the center toward the nose: the base
 * and the top of the windshield, then the top and the base of the rear window.
 */
const GLASS_POSITIONS = {
	hatchback: [0.22, 0.07, -0.31, -0.41],
	sedan: [0.2, 0.06, -0.2, -0.32],
	suv: [0.22, 0.09, -0.36, -0.43],
	van: [0.33, 0.23, -0.46, -0.47],
	pickup: [0.23, 0.13, -0.12, -0.15],
};
const VAN_SIDE_WINDOW_END = 0.1;

const mirrorSides = (formatSide) => formatSide(1) + formatSide(-1);

/** Returns the path data of each layer of a car seen from above, centered, with its nose at +x. */
export const getCarPaths = ({ lengthM, widthM, bodyStyle }) => {
	const [cowlX, roofFrontX, roofRearX, deckX] = (
		GLASS_POSITIONS[bodyStyle] ?? GLASS_POSITIONS.hatchback
	).map((fraction) => fraction * lengthM);
	const noseX = lengthM / 2;
	const sideY = widthM / 2;
	const beltY = sideY - 0.17;
	const roofY = sideY - 0.31;
	const sideWindowEndX = bodyStyle === "van" ? VAN_SIDE_WINDOW_END * lengthM : roofRearX;

	const windshield =
		formatSvg`M${cowlX} ${beltY}Q${cowlX + 0.4} 0 ${cowlX} ${-beltY}` +
		formatSvg`L${roofFrontX} ${-roofY}Q${roofFrontX + 0.2} 0 ${roofFrontX} ${roofY}Z`;
	const rearWindow =
		formatSvg`M${deckX} ${beltY - 0.06}Q${deckX - 0.22} 0 ${deckX} ${0.06 - beltY}` +
		formatSvg`L${roofRearX} ${-roofY}Q${roofRearX - 0.1} 0 ${roofRearX} ${roofY}Z`;
	const sideWindows = mirrorSides(
		(sign) =>
			formatSvg`M${cowlX - 0.16} ${sign * (sideY - 0.09)}L${roofFrontX - 0.08} ${sign * (roofY + 0.08)}` +
			formatSvg`H${sideWindowEndX + 0.2}L${sideWindowEndX - 0.05} ${sign * (sideY - 0.09)}Z`,
	);

	return {
		glass: windshield + rearWindow + sideWindows,
		highlights:
			formatSvg`M${roofFrontX} ${roofY}Q${roofFrontX + 0.2} 0 ${roofFrontX} ${-roofY}` +
			formatSvg`H${roofRearX}Q${roofRearX - 0.1} 0 ${roofRearX} ${roofY}Z` +
			formatSvg`M${cowlX} ${roofY}L${noseX - 0.16} ${roofY - 0.2}` +
			formatSvg`Q${noseX - 0.06} 0 ${noseX - 0.16} ${0.2 - roofY}L${cowlX} ${-roofY}Z`,
		cargoBed:
			bodyStyle === "pickup"
				? formatSvg`M${deckX - 0.2} ${beltY}H${0.14 - noseX}V${-beltY}H${deckX - 0.2}Z`
				: null,
		doorMirrors: mirrorSides(
			(sign) =>
				formatSvg`M${cowlX - 0.14} ${sign * (sideY - 0.05)}l-0.08 ${sign * 0.2}` +
				formatSvg`h-0.13l0.02 ${sign * -0.2}Z`,
		),
		headlights: mirrorSides(
			(sign) =>
				formatSvg`M${noseX - 0.03} ${sign * (sideY - 0.5)}v${sign * 0.2}` +
				formatSvg`q-0.01 ${sign * 0.23} -0.27 ${sign * 0.26}l0.15 ${sign * -0.42}Z`,
		),
		tailLights: mirrorSides(
			(sign) =>
				formatSvg`M${0.01 - noseX} ${sign * (sideY - 0.52)}v${sign * 0.24}` +
				formatSvg`q0.01 ${sign * 0.22} 0.23 ${sign * 0.26}l-0.13 ${sign * -0.48}Z`,
		),
	};
};
