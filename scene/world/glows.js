import { createSection, createSurface, getEllipseOutline, MeshBuilder } from "../geometry";
import { getWorldPosition } from "./scenery";

const UNIT_CIRCLE = getEllipseOutline(0, 0, 1, 1, 8);
const CORE_RADIUS_RATIO = 0.35;

/** Records a light source ({ color, radiusM, hasHalo }) at `point` of the current frame. */
export const addGlow = (scenery, point, glow) =>
	scenery.glows.push({ ...glow, center: getWorldPosition(scenery, point) });

const addBillboard = (builder, { x, y, z }, { radiusX, radiusZ, color, alpha }) => {
	const addVertex = (point, radiusRatio, surface) =>
		builder.addVertex(
			x,
			y,
			z,
			point[0] * radiusX * radiusRatio,
			point[1] * radiusZ * radiusRatio,
			0.4,
			surface,
		);
	const coreSurface = createSurface(color, { alpha: 0.35 * alpha });
	const edgeSurface = createSurface(color, { alpha: 0 });
	const centerIndex = addVertex(UNIT_CIRCLE[0], 0, createSurface(color, { alpha }));
	UNIT_CIRCLE.forEach((point, index) => {
		const coreIndex = addVertex(point, CORE_RADIUS_RATIO, coreSurface);
		const edgeIndex = addVertex(point, 1, edgeSurface);
		const nextCoreIndex = centerIndex + 1 + 2 * ((index + 1) % UNIT_CIRCLE.length);
		builder.addFace(centerIndex, coreIndex, nextCoreIndex);
		builder.addFace(coreIndex, edgeIndex, nextCoreIndex + 1);
		builder.addFace(coreIndex, nextCoreIndex + 1, nextCoreIndex);
	});
};

/** Returns the halos of the recorded lights and, in rain, their reflections. */
export const listGlowSections = ({ glows, scenario }) => {
	const builder = new MeshBuilder();
	for (const { center, color, radiusM, hasHalo } of glows) {
		if (hasHalo)
			addBillboard(builder, center, { radiusX: radiusM, radiusZ: radiusM, color, alpha: 0.9 });
		if (!scenario.rain) continue;
		// The ground writes no depth, so a streak at the mirror image of the light shows through it.
		addBillboard(
			builder,
			{ x: center.x, y: center.y, z: -center.z },
			{ radiusX: 0.55 * radiusM, radiusZ: center.z, color, alpha: hasHalo ? 0.7 : 0.4 },
		);
	}
	const marginM = Math.max(...glows.flatMap(({ center, radiusM }) => [center.z, radiusM]));
	return [createSection(builder, { marginM })];
};
