import { createSurface, getEllipseOutline, LAMPS } from "../geometry";
import { addBall, addHead, addLeg, addLimb, addTorso, LEG_SEGMENT_M, SKIN } from "./bodyParts";
import { setJoint } from "./joints";

const WHEEL_RADIUS_M = 0.35;
const AXLE_X = 0.54;
const CRANK = { x: -0.08, z: 0.3, radiusM: 0.16 };
const HIP = { x: -0.27, z: 0.99 };
const GRIP = { x: 0.42, y: 0.24, z: 1.04 };

const JERSEY = createSurface(0xc4f03a);
const SHORTS = createSurface(0x2b3140);
const HELMET = createSurface(0xf4f4f0, { gloss: 0.5 });
const FRAME_PAINT = createSurface(0xe04a5a, { gloss: 0.5 });
const RUBBER = createSurface(0x1e2024);
const ALLOY = createSurface(0xcfd4da);
const HEADLIGHT = createSurface(0xfffbea, { lamp: LAMPS.night });
const TAIL_LIGHT = createSurface(0xf0262c, { lamp: LAMPS.night });

const addTube = (builder, start, end, radiusM, surface) =>
	builder.addCylinder(start, end, radiusM, surface, { sideCount: 3, capSurface: null });

const addWheel = (builder) => {
	const getRing = (radiusM, y) =>
		getEllipseOutline(0, 0, radiusM, radiusM, 14).map((point) => [point[1], y, point[0]]);
	const rimRing = getRing(WHEEL_RADIUS_M - 0.07, 0);
	const rings = [
		rimRing,
		getRing(WHEEL_RADIUS_M - 0.04, -0.028),
		getRing(WHEEL_RADIUS_M, 0),
		getRing(WHEEL_RADIUS_M - 0.04, 0.028),
		rimRing,
	];
	builder.addLoft(rings, (row) => (row === 1 || row === 2 ? RUBBER : ALLOY), { isClosed: true });
	for (const index of [0, 2, 5]) addTube(builder, rimRing[index], rimRing[index + 7], 0.008, ALLOY);
};

const addBicycleFrame = (builder) => {
	const rearAxle = [-AXLE_X, 0, WHEEL_RADIUS_M];
	const crank = [CRANK.x, 0, CRANK.z];
	const seatLug = [-0.22, 0, 0.78];
	const headTube = [0.39, 0, 0.84];
	for (const [start, end] of [
		[rearAxle, crank],
		[rearAxle, seatLug],
		[crank, [HIP.x, 0, 0.92]],
		[crank, headTube],
		[seatLug, headTube],
		[[AXLE_X, 0, WHEEL_RADIUS_M], headTube],
		[headTube, [GRIP.x, 0, GRIP.z]],
	]) {
		addTube(builder, start, end, 0.028, FRAME_PAINT);
	}
	addTube(builder, [GRIP.x, -0.28, GRIP.z], [GRIP.x, 0.28, GRIP.z], 0.02, RUBBER);
	addBall(builder, [0.48, 0, 0.96], 0.06, HEADLIGHT);
	addBall(builder, [-0.36, 0, 0.82], 0.05, TAIL_LIGHT);
};

const addRider = (builder) => {
	builder.withTransform({ ...HIP, pitchRad: 0.6 }, () => addTorso(builder, SHORTS, JERSEY));
	addHead(builder, 0.1, 1.61, HELMET);
	builder.withSymmetry(() => {
		const grip = [GRIP.x, GRIP.y, GRIP.z];
		addLimb(builder, [0, 0.19, 1.41], grip, 0.056, JERSEY);
		addBall(builder, grip, 0.05, SKIN);
	});
};

/** Adds a cyclist. Returns its root `matrix` and `animate(travelledM)`. */
export const addCyclist = (skeleton) => {
	const { builder, addPart } = skeleton;
	const matrix = addPart(() => {
		addBicycleFrame(builder);
		addRider(builder);
	});
	const sides = [1, -1].map((sign) => ({
		sign,
		wheelMatrix: addPart(() => addWheel(builder)),
		poseLeg: addLeg(skeleton, sign, SHORTS, SKIN),
	}));

	const animate = (travelledM) => {
		const wheelRad = travelledM / WHEEL_RADIUS_M;
		const crankRad = 0.55 * wheelRad;
		for (let index = 0; index < sides.length; index++) {
			const { sign, wheelMatrix, poseLeg } = sides[index];
			setJoint(wheelMatrix, matrix, sign * AXLE_X, 0, WHEEL_RADIUS_M, -wheelRad);
			// The thigh and the shin form an isosceles triangle over the line from the hip to the pedal.
			const forwardM = CRANK.x + sign * CRANK.radiusM * Math.sin(crankRad) - HIP.x;
			const downM = HIP.z - CRANK.z - sign * CRANK.radiusM * Math.cos(crankRad);
			const baseRad = Math.acos(Math.hypot(forwardM, downM) / (2 * LEG_SEGMENT_M));
			poseLeg(matrix, HIP.x, HIP.z, Math.atan2(forwardM, downM) + baseRad, 2 * baseRad);
		}
	};
	return { matrix, animate };
};
