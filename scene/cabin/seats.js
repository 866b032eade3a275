import { createBox } from "../../simulation/body/interior";
import { getRearPillarArc } from "../vehicles/greenhouseMesh";
import { addCushion, addFaceRectangle } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const { aluminum, carpet, leather, leatherInsert, lowerTrim } = CABIN_SURFACES;

const getCenterY = (box) => (box.min.y + box.max.y) / 2;

const addHeadrest = (builder, headrest) => {
	addCushion(builder, headrest, 0.035, leather, 0.92);
	const x = (headrest.min.x + headrest.max.x) / 2;
	for (const offsetM of [-0.05, 0.05]) {
		const [start, end] = [-0.08, 0.01].map((riseM) => [
			x,
			getCenterY(headrest) + offsetM,
			headrest.min.z + riseM,
		]);
		builder.addCylinder(start, end, 0.005, aluminum, { sideCount: 4, capSurface: null });
	}
};

/** Adds a backrest with a padded insert at each of `insertYs`, and the cushion in front of it. */
const addSeat = (builder, body, backrest, insertYs) => {
	const { min, max } = backrest;
	const cushionZ = body.beltZ - 0.44;
	addCushion(builder, backrest, 0.06, leather, insertYs.length > 1 ? 1 : 0.88);
	const cushion = createBox(
		min.x,
		max.x + 0.48,
		getCenterY(backrest),
		max.y - min.y,
		cushionZ - 0.16,
		cushionZ,
	);
	addCushion(builder, cushion, 0.06, leather);
	for (const y of insertYs) {
		const insert = createBox(max.x - 0.04, max.x + 0.015, y, 0.3, cushionZ, max.z - 0.07);
		addCushion(builder, insert, 0.025, leatherInsert);
		builder.withTransform(
			{ x: insert.max.x + 0.001, y, z: insert.max.z, headingRad: Math.PI },
			() => {
				for (const v of [-0.07, -0.13, -0.19, -0.25]) {
					addFaceRectangle(builder, 0, v, 0.25, 0.005, CABIN_SURFACES.leatherSeam);
				}
			},
		);
	}
};

/** Adds the cover between `frontX` and the rear window, which also hides the rear wheels. */
const addParcelShelf = (builder, body, frontX) => {
	const z = body.beltZ + 0.004;
	const leftEdge = [
		[frontX, body.cabinHalfWidthM - 0.02, z],
		...getRearPillarArc(body, z, 2, 0.02),
	];
	const rightEdge = leftEdge.map(([x, y]) => [x, -y, z]).reverse();
	builder.addPolygon([...leftEdge, ...rightEdge], lowerTrim);
	const frontEdge = [rightEdge[rightEdge.length - 1], leftEdge[0]];
	builder.addLoft([frontEdge.map(([x, y]) => [x, y, body.sillZ]), frontEdge], carpet);
};

export const addSeats = (builder, { body, interior }) => {
	for (const { headrest, backrest } of [interior.driverSeat, interior.passengerSeat]) {
		addSeat(builder, body, backrest, [getCenterY(backrest)]);
		addHeadrest(builder, headrest);
	}
	const { rearBench } = interior;
	if (rearBench) {
		addSeat(builder, body, rearBench.backrest, rearBench.headrests.map(getCenterY));
		for (const headrest of rearBench.headrests) addHeadrest(builder, headrest);
	}
	addParcelShelf(builder, body, (rearBench ?? interior.driverSeat).backrest.min.x);
};
