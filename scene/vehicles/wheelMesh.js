import { getOutlineY } from "../../simulation/body/proportions";
import { getCircleOutline, getPolarPoint } from "../geometry";
import { getArchOutline, isOnFlank } from "./lowerBodyMesh";
import { TRIM_SURFACES } from "./surfaces";

export const TIRE_WIDTH_M = 0.2;
const SPOKE_COUNT = 5;
const RIM_RATIO = 0.7;

/** Adds a left wheel centered on the origin, with its axle along y. */
export const addWheel = (builder, radiusM, detail) => {
	const faceY = TIRE_WIDTH_M / 2;
	const toFace = (outline, y = faceY) => outline.map((point) => [-point[0], y, point[1]]);
	const isNear = detail === "near";
	const sideCount = isNear ? 16 : 8;
	const tire = getCircleOutline(radiusM, sideCount);
	const rimRadiusM = radiusM * RIM_RATIO;

	// The body hides the top of the tread, and at the far level its whole upper half.
	const hiddenColumnCount = isNear ? sideCount / 4 : sideCount / 2;
	const getTread = (_, column) =>
		Math.abs(column + 0.5 - sideCount / 4) < hiddenColumnCount / 2 ? null : TRIM_SURFACES.tire;
	builder.addLoft([toFace(tire, -faceY), toFace(tire)], getTread, { isClosed: true });
	if (!isNear) {
		builder.addPolygon(toFace(tire), TRIM_SURFACES.plasticDecal);
		builder.addPolygon(
			toFace(getCircleOutline(rimRadiusM * 0.85, sideCount)),
			TRIM_SURFACES.hubcap,
		);
		return;
	}
	builder.addPolygon(toFace(getCircleOutline(radiusM, 8), -faceY).reverse(), TRIM_SURFACES.tire);
	builder.addPolygon(toFace(tire), TRIM_SURFACES.sidewall);
	builder.addPolygon(toFace(getCircleOutline(rimRadiusM, 15)), TRIM_SURFACES.alloy);
	for (let index = 0; index < SPOKE_COUNT; index++) {
		const angleRad = (2 * Math.PI * index) / SPOKE_COUNT;
		const gap = [-0.44, 0, 0.44].map((offsetRad) =>
			getPolarPoint(rimRadiusM * 0.88, angleRad + offsetRad),
		);
		gap.push(getPolarPoint(rimRadiusM * 0.27, angleRad));
		builder.addPolygon(toFace(gap), TRIM_SURFACES.spokeGap);
	}
};

/** Adds the dark housing behind the left wheel at `axleX` and the lip around its arch. */
export const addWheelArch = (builder, body, axleX, lipWidthM) => {
	const outline = getArchOutline(body, axleX);
	const mapToPlane = (points, y) => points.map((point) => [point[0], y, point[1]]);
	const innerEdge = mapToPlane(outline, body.wheelY - TIRE_WIDTH_M - 0.04);
	const outerEdge = outline.map(([x, z]) => [x, getOutlineY(body, x) - 0.02, z]);
	builder.addLoft([mapToPlane(outline, 0), outerEdge], TRIM_SURFACES.wheelWell);
	builder.addPolygon(innerEdge.reverse(), TRIM_SURFACES.wheelWell);

	const lip = getArchOutline(body, axleX, lipWidthM);
	builder.addLoft(
		[mapToPlane(outline, body.halfWidthM), mapToPlane(lip, body.halfWidthM)],
		(_, column) =>
			isOnFlank(body, lip[column][0]) && isOnFlank(body, lip[column + 1][0])
				? TRIM_SURFACES.plasticDecal
				: null,
	);
};
