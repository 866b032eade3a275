import { clamp } from "../../simulation/geometry/scalars";
import { createSurface } from "../geometry";
import { addBall, addHead, addLeg, addLimb, addTorso, LEG_SEGMENT_M, SKIN } from "./bodyParts";
import { setJoint } from "./joints";

const HIP_Z = 2 * LEG_SEGMENT_M;
const SHOULDER_Y = 0.215;
const SHOULDER_Z = HIP_Z + 0.49;
/** The distance covered by one step of each foot. */
const STRIDE_M = 1.4;
/** The time in which the limbs reach their full swing, or come to rest. */
const GAIT_BLEND_S = 0.2;

const JACKET = createSurface(0xf2523f);
const TROUSERS = createSurface(0x4a6c9c);
const HAIR = createSurface(0x4a3226);
const UMBRELLA = createSurface(0xf4f0e6);

const addUmbrella = (builder) => {
	builder.addCylinder([0.4, -SHOULDER_Y, 1.05], [0.1, -0.05, 2.05], 0.012, HAIR, { sideCount: 3 });
	builder.addCylinder([0.13, -0.07, 1.93], [0.08, -0.04, 2.14], 0.48, UMBRELLA, {
		endRadiusM: 0.03,
		isSmooth: false,
	});
};

/** Adds a pedestrian. Returns its root `matrix` and `animate(travelledM, timeS)`. */
export const addPedestrian = (skeleton, { rain }) => {
	const { builder, addPart } = skeleton;
	const matrix = addPart(() => {
		builder.withTransform({ z: HIP_Z }, () => addTorso(builder, TROUSERS, JACKET));
		addHead(builder, 0.015, HIP_Z + 0.73, HAIR);
		if (rain) addUmbrella(builder);
	});
	const sides = [1, -1].map((ySign) => ({
		ySign,
		poseLeg: addLeg(skeleton, ySign, TROUSERS, TROUSERS),
		armMatrix: addPart(() => {
			addBall(builder, [0, 0, 0], 0.062, JACKET);
			addLimb(builder, [0, 0, 0], [0.03, 0.02 * ySign, -0.52], 0.058, JACKET);
			addBall(builder, [0.035, 0.02 * ySign, -0.56], 0.05, SKIN);
		}),
	}));
	let swingRatio = 0;
	let lastTravelledM = 0;
	let lastTimeS = 0;

	const animate = (travelledM, timeS) => {
		const blendStep = Math.abs(timeS - lastTimeS) / GAIT_BLEND_S;
		swingRatio = clamp(swingRatio + (travelledM === lastTravelledM ? -blendStep : blendStep), 0, 1);
		lastTravelledM = travelledM;
		lastTimeS = timeS;
		const phaseRad = (2 * Math.PI * travelledM) / STRIDE_M;
		const strideRad = 0.42 * swingRatio * Math.sin(phaseRad);
		// The hips sink as the legs part, so that the feet stay on the ground.
		matrix.elements[14] -= 0.7 * HIP_Z * (1 - Math.cos(strideRad));
		for (let index = 0; index < sides.length; index++) {
			const { ySign, poseLeg, armMatrix } = sides[index];
			const swingRad = ySign * strideRad;
			const kneeRad = 0.9 * swingRatio * Math.max(0, ySign * Math.cos(phaseRad + 0.4));
			poseLeg(matrix, 0, HIP_Z, swingRad + 0.25 * kneeRad, kneeRad);
			setJoint(
				armMatrix,
				matrix,
				0,
				ySign * SHOULDER_Y,
				SHOULDER_Z,
				rain && ySign < 0 ? 0.8 : -swingRad,
			);
		}
	};
	return { matrix, animate };
};
