import { ACTOR_SIZES } from "../../simulation/traffic/bodies";
import { createMesh, createMeshCuller, createMovingSection, MeshBuilder } from "../geometry";
import { getGroundZ } from "../world/ground";
import { addContactShadow, addHeadlightBeams } from "../world/groundLight";
import { addCarAtBox } from "../world/obstacles";
import { addCyclist } from "./cyclist";
import { createSkeleton } from "./joints";
import { addPedestrian } from "./pedestrian";

const PASSING_CAR_COLOR = 0xe9e4d8;
/** Limbs, handlebars and door mirrors reach less than this beyond the outline of an actor. */
const MAX_OVERHANG_M = 0.5;
const MAX_HEIGHT_M = 2.2;

const getActorBox = (actorType) => ({
	...ACTOR_SIZES[actorType],
	x: 0,
	y: 0,
	headingRad: 0,
	cornerRadiusM: 0.1,
});

const getActorBounds = ({ lengthM, widthM }) => ({
	x: 0,
	y: 0,
	z: MAX_HEIGHT_M / 2,
	halfX: lengthM / 2 + MAX_OVERHANG_M,
	halfY: widthM / 2 + MAX_OVERHANG_M,
	halfZ: MAX_HEIGHT_M / 2,
});

const addPassingCar = ({ builder, addPart }, { night, rain }) => {
	const options = { paintColor: PASSING_CAR_COLOR, detail: "near", areLampsOn: night || rain };
	return {
		matrix: addPart(() =>
			addCarAtBox(builder, { ...getActorBox("car"), bodyStyle: "hatchback" }, options),
		),
	};
};

const ACTOR_BUILDERS = { cyclist: addCyclist, pedestrian: addPedestrian, car: addPassingCar };

const findActiveActor = (actors, actorType) => {
	for (let index = 0; index < actors.length; index++) {
		if (actors[index].actorType === actorType && actors[index].isActive) return actors[index];
	}
	return null;
};

/** Returns the culler of one mesh of all road users and its `update(state)`, and adds their light. */
export const createTrafficActors = ({ addLight }, { scenario, curbs }, materials) => {
	const partMatrices = [];
	const sections = [];
	const models = Object.entries(ACTOR_BUILDERS).map(([actorType, addActor]) => {
		const builder = new MeshBuilder();
		const skeleton = createSkeleton(builder, partMatrices);
		const model = { ...addActor(skeleton, scenario), actorType, isActive: false };
		const { matrix } = model;
		const isDrawn = () => model.isActive;
		const box = getActorBox(actorType);
		const shadowBox = actorType === "car" ? box : { ...box, widthM: 0.4 };
		sections.push(createMovingSection(builder, { matrix, isDrawn, bounds: getActorBounds(box) }));
		addLight(matrix, (scenery) => addContactShadow(scenery, shadowBox), isDrawn);
		if (actorType === "car") {
			addLight(matrix, (scenery) => addHeadlightBeams(scenery, box.lengthM / 2), isDrawn);
		}
		return model;
	});
	const material = materials.createSolidMaterial({ partMatrices });
	const culler = createMeshCuller(createMesh("traffic", undefined, material));
	culler.setSections(sections);

	const update = ({ actors, timeS }) => {
		for (let index = 0; index < models.length; index++) {
			const model = models[index];
			const actor = findActiveActor(actors, model.actorType);
			model.isActive = actor !== null;
			if (!actor) continue;
			model.matrix
				.makeRotationZ(actor.headingRad)
				.setPosition(actor.x, actor.y, getGroundZ(curbs, actor.y));
			model.animate?.(actor.travelledM, timeS);
		}
	};

	return { culler, update };
};
