import { Matrix4 } from "three";
import { ACTOR_SIZES } from "../../simulation/traffic/bodies";
import { createMesh, MeshBuilder } from "../geometry";
import { getGroundZ } from "../world/ground";
import { addContactShadow, addHeadlightBeams } from "../world/groundLight";
import { addCarAtBox } from "../world/obstacles";
import { addCyclist } from "./cyclist";
import { createSkeleton } from "./joints";
import { addPedestrian } from "./pedestrian";

const PASSING_CAR_COLOR = 0xe9e4d8;
/** An inactive actor is beyond the far plane of every camera. */
const INACTIVE_MATRIX = new Matrix4().setPosition(0, 0, -1000);

const getActorBox = (actorType) => ({
	...ACTOR_SIZES[actorType],
	x: 0,
	y: 0,
	headingRad: 0,
	cornerRadiusM: 0.1,
});

const addPassingCar = ({ builder, addPart }, { night, rain }) => {
	const options = { paintColor: PASSING_CAR_COLOR, detail: "near", areLampsOn: night || rain };
	return {
		matrix: addPart(() =>
			addCarAtBox(builder, { ...getActorBox("car"), bodyStyle: "hatchback" }, options),
		),
	};
};

/** The pedestrian is always active, so its position in the middle keeps the draw range contiguous. */
const ACTOR_BUILDERS = { cyclist: addCyclist, pedestrian: addPedestrian, car: addPassingCar };

const findActiveActor = (actors, actorType) => {
	for (let index = 0; index < actors.length; index++) {
		if (actors[index].actorType === actorType && actors[index].isActive) return actors[index];
	}
	return null;
};

/** Returns one mesh of all road users and its `update(state)`, and adds their shadows to `scenery`. */
export const createTrafficActors = (scenery, { scenario, curbs }, materials) => {
	const builder = new MeshBuilder();
	const skeleton = createSkeleton(builder);
	const models = Object.entries(ACTOR_BUILDERS).map(([actorType, addActor]) => {
		const startOffset = builder.indexCount;
		const model = addActor(skeleton, scenario);
		const box = getActorBox(actorType);
		scenery.withMovingLight(model.matrix, () => {
			addContactShadow(scenery, actorType === "car" ? box : { ...box, widthM: 0.4 });
			if (actorType === "car") addHeadlightBeams(scenery, box.lengthM / 2);
		});
		return { ...model, actorType, startOffset, endOffset: builder.indexCount };
	});
	const material = materials.createSolidMaterial({ partMatrices: skeleton.matrices });
	const mesh = createMesh("traffic", builder.createGeometry(), material);

	const update = ({ actors, timeS }) => {
		let startOffset = builder.indexCount;
		let endOffset = 0;
		for (let index = 0; index < models.length; index++) {
			const model = models[index];
			const actor = findActiveActor(actors, model.actorType);
			if (!actor) {
				model.matrix.copy(INACTIVE_MATRIX);
				continue;
			}
			model.matrix
				.makeRotationZ(actor.headingRad)
				.setPosition(actor.x, actor.y, getGroundZ(curbs, actor.y));
			model.animate?.(actor.travelledM, timeS);
			startOffset = Math.min(startOffset, model.startOffset);
			endOffset = model.endOffset;
		}
		mesh.geometry.setDrawRange(startOffset, Math.max(0, endOffset - startOffset));
	};

	return { mesh, update };
};
