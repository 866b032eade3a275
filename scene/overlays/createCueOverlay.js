import { Vector2, Vector3 } from "three";
import { getViewpoint } from "../../simulation/body";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { clamp } from "../../simulation/geometry/scalars";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { commitQuads, createOverlayMesh, QUAD_CORNERS } from "./createOverlayMesh";
import { CUE_SHADER, CUE_SHAPES } from "./cueShader";

/** How far the line reaches past the part and past the ring, as a slope from the viewpoint. */
const LINE_OVERSHOOT = 0.22;
/** The cue has its nominal size in a picture of this diagonal, and scales within limits. */
const NOMINAL_DIAGONAL_PT = 290;
const MIN_SCALE = 0.6;
const MAX_SCALE = 1.2;

/**
 * Returns the amber highlight of a step, in the car frame: a ring on the feature to watch and, for a
 * landmark, a vertical line through the part of the own car that it must line up with.
 */
export const createCueOverlay = (driverView) => {
	const points = Array.from({ length: 4 }, () => new Vector3());
	const [feature, part, lineBottom, lineTop] = points;
	const uniforms = {
		points: { value: points },
		pointSize: { value: new Vector2() },
		intensity: { value: 0 },
	};
	const mesh = createOverlayMesh({
		layerName: "cue",
		quadCount: Object.keys(CUE_SHAPES).length,
		attributeSizes: { position: 3 },
		uniforms,
		...CUE_SHADER,
	});
	let drawnStep = null;

	const positionLine = ({ gaze, cue, triggerPose }) => {
		const viewpoint = getViewpoint(driverView, gaze);
		const alignedFeature = toLocalPoint(triggerPose, cue.featurePoint);
		const partDistanceM = getHorizontalDistanceM(viewpoint, cue.partPoint);
		const featureSlope =
			(alignedFeature.z - viewpoint.z) / getHorizontalDistanceM(viewpoint, alignedFeature);
		const crossingZ = viewpoint.z + featureSlope * partDistanceM;
		part.copy(cue.partPoint);
		lineBottom.copy(part).setZ(Math.min(part.z, crossingZ) - LINE_OVERSHOOT * partDistanceM);
		lineTop.copy(part).setZ(Math.max(part.z, crossingZ) + LINE_OVERSHOOT * partDistanceM);
	};

	const drawStep = (step) => {
		const shapes = step.cue.partPoint ? Object.values(CUE_SHAPES) : [CUE_SHAPES.RING];
		mesh.geometry.attributes.position.array.set(
			shapes.flatMap((shape) => QUAD_CORNERS.flatMap((corner) => [...corner, shape])),
		);
		commitQuads(mesh, shapes.length);
		if (step.cue.partPoint) positionLine(step);
		drawnStep = step;
	};

	const update = ({ renderPose, cueIntensity }, step) => {
		mesh.visible = step !== null;
		if (!step) return;
		if (step !== drawnStep) drawStep(step);
		toLocalPoint(renderPose, step.cue.featurePoint, feature);
		uniforms.intensity.value = cueIntensity;
	};

	const fitPicture = ({ width, height }) => {
		const diagonalPt = Math.sqrt(width * width + height * height);
		const scale = clamp(diagonalPt / NOMINAL_DIAGONAL_PT, MIN_SCALE, MAX_SCALE);
		uniforms.pointSize.value.set((2 * scale) / width, (2 * scale) / height);
	};

	return { mesh, update, fitPicture };
};
