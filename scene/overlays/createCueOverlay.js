import { Vector2, Vector3 } from "three";
import { getViewpoint } from "../../simulation/body";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { clamp } from "../../simulation/geometry/scalars";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { commitQuads, createOverlayMesh, QUAD_CORNERS } from "./createOverlayMesh";
import { CUE_SHADER, CUE_SHAPES } from "./cueShader";

/** How far the line reaches past the part and past the ring, as a slope from the viewpoint. */
const LINE_OVERSHOOT = 0.22;
/** The cue has its nominal size in a view of this diagonal, and scales within limits. */
const NOMINAL_DIAGONAL_PT = 290;
const MIN_SCALE = 0.6;
const MAX_SCALE = 1.2;
const LINE_CUE_TYPES = ["landmark", "bearing"];

/**
 * Returns the amber highlight of a step, in the car frame: a ring on the feature to watch, a dot
 * on the part of the own car that it must reach and, where any height will do, a line through that dot.
 */
export const createCueOverlay = (driverView, locateRing) => {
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
	let shownStep = null;
	let carPose = null;
	let drawnCue = null;

	const positionLine = ({ gaze, cue, triggerPose }) => {
		const viewpoint = getViewpoint(driverView, gaze);
		const alignedFeature = toLocalPoint(triggerPose, cue.featurePoint);
		const partDistanceM = getHorizontalDistanceM(viewpoint, part);
		const featureSlope =
			(alignedFeature.z - viewpoint.z) / getHorizontalDistanceM(viewpoint, alignedFeature);
		const crossingZ = viewpoint.z + featureSlope * partDistanceM;
		lineBottom.setZ(Math.min(part.z, crossingZ) - LINE_OVERSHOOT * partDistanceM);
		lineTop.setZ(Math.max(part.z, crossingZ) + LINE_OVERSHOOT * partDistanceM);
	};

	/** A line without length has no pixels, and the dot fades out inside the ring. */
	const positionPart = (cue) => {
		part.copy(cue.partPoint ?? feature);
		if (cue === drawnCue) return;
		drawnCue = cue;
		lineBottom.copy(part);
		lineTop.copy(part);
		if (LINE_CUE_TYPES.includes(cue.cueType)) positionLine(shownStep);
	};

	const update = ({ renderPose, cueIntensity }, step) => {
		mesh.visible = Boolean(step?.cue.featurePoint);
		shownStep = step;
		carPose = renderPose;
		uniforms.intensity.value = cueIntensity;
	};

	const fitRenderView = ({ name, width, height }) => {
		if (!mesh.visible) return;
		const cue = (name === "camera" && shownStep.cameraCue) || shownStep.cue;
		locateRing(shownStep, cue, carPose, feature);
		positionPart(cue);
		const diagonalPt = Math.sqrt(width * width + height * height);
		const scale = clamp(diagonalPt / NOMINAL_DIAGONAL_PT, MIN_SCALE, MAX_SCALE);
		uniforms.pointSize.value.set((2 * scale) / width, (2 * scale) / height);
	};

	const shapes = Object.values(CUE_SHAPES);
	mesh.geometry.attributes.position.array.set(
		shapes.flatMap((shape) => QUAD_CORNERS.flatMap((corner) => [...corner, shape])),
	);
	commitQuads(mesh, shapes.length);
	return { mesh, update, fitRenderView };
};
