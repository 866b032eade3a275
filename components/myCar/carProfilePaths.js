import { formatCircle, formatSvg } from "../diagrams/svgPaths";

const SIDE_WINDOW_IDS = ["frontDoorR", "rearDoorR", "quarterR", "cargoR"];

const formatWindow = ({ bottom, top }) =>
	formatSvg`M${bottom.min} ${-bottom.z}H${bottom.max}L${top.max} ${-top.z}H${top.min}Z`;

/** Returns the path data of each layer of `body` seen from the right: x forward, y = -z, in meters. */
export const getCarProfilePaths = (body) => {
	const { frontX, rearX, cowlX, deckX, sillZ, bumperZ, noseZ, beltZ, heightM, features } = body;
	const roofFrontX = cowlX - body.windshieldRake * (heightM - beltZ);
	const roofRearX = deckX + body.rearRake * (heightM - beltZ);
	const formatWheels = (radiusM) =>
		[0, body.wheelbaseM].map((x) => formatCircle(x, -body.wheelRadiusM, radiusM)).join("");

	return {
		outline:
			formatSvg`M${rearX + 0.2} ${-sillZ}H${frontX - 0.14}Q${frontX} ${-sillZ} ${frontX} ${-bumperZ + 0.1}` +
			formatSvg`V${-bumperZ}Q${frontX} ${-noseZ + 0.03} ${frontX - 0.28} ${-noseZ - 0.02}` +
			formatSvg`Q${cowlX + 0.3} ${-beltZ - 0.02} ${cowlX} ${-beltZ - 0.03}` +
			formatSvg`L${roofFrontX + 0.14 * body.windshieldRake} ${0.12 - heightM}` +
			formatSvg`Q${roofFrontX} ${-heightM} ${roofFrontX - 0.35} ${-heightM}H${roofRearX + 0.35}` +
			formatSvg`Q${roofRearX} ${-heightM} ${roofRearX - 0.14 * body.rearRake} ${0.14 - heightM}` +
			formatSvg`L${deckX} ${-beltZ - 0.04}L${rearX + 0.12} ${-beltZ - 0.01}` +
			formatSvg`Q${rearX} ${-beltZ + 0.02} ${rearX} ${-bumperZ}Q${rearX} ${-sillZ} ${rearX + 0.2} ${-sillZ}Z`,
		windows: SIDE_WINDOW_IDS.filter((id) => id in body.windows)
			.map((id) => formatWindow(body.windows[id]))
			.join(""),
		doorSeams: [cowlX - 0.05, body.bPillarX]
			.map((x) => formatSvg`M${x} ${-beltZ + 0.03}V${-sillZ - 0.08}`)
			.join(""),
		handles: [features.frontHandleR, features.rearHandleR]
			.map(({ x, z }) => formatSvg`M${x - 0.05} ${0.03 - z}h0.14`)
			.join(""),
		headlight: formatSvg`M${frontX - 0.36} ${0.07 - noseZ}l0.22 0.06`,
		tailLight: formatSvg`M${rearX + 0.08} ${0.14 - beltZ}h0.18`,
		wheelArches: formatWheels(body.wheelRadiusM + 0.05),
		tires: formatWheels(body.wheelRadiusM),
		rims: formatWheels(body.wheelRadiusM * 0.6),
		hubs: formatWheels(body.wheelRadiusM * 0.18),
	};
};
