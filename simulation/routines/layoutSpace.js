import { createCache } from "../cache";
import { mirrorLayout } from "../layout/mirrorLayout";
import { mirrorName } from "../maneuvers";
import { createSights, createSpace } from "./space";

const cache = createCache(48);

/** `geometry` is all that `compute` may read, so no other input can make a cached value wrong. */
const getCached = (name, geometry, compute) =>
	cache.get(name + JSON.stringify(geometry), () => compute(geometry));

/** getCached as a task. */
export const loadCached = (name, geometry, createTask) =>
	cache.load(name + JSON.stringify(geometry), () => createTask(geometry));

/** A left-side maneuver is the mirror image of a right-side one, driven from the other seat. */
export const toRightSideGeometry = (layout) => {
	const isMirrored = layout.roadSign < 0;
	const {
		scenario,
		aid,
		ruleSet,
		minSignalLeadS,
		seat,
		maneuver: { id, exitManeuverId, side, ...maneuver },
		...geometry
	} = isMirrored ? mirrorLayout(layout) : layout;
	return {
		...geometry,
		isSeeded: Number.isInteger(scenario.seed),
		maneuver: { ...maneuver, side: "right" },
		seat: {
			...seat,
			wheelSide: isMirrored ? mirrorName(seat.wheelSide) : seat.wheelSide,
			isCurbMirrorTilted: true,
		},
	};
};

const getSights = ({ maneuver, seat, vehicle }) =>
	getCached("sights", { maneuver, seat, vehicle }, createSights);

export const createLayoutSpace = (layout) => {
	const geometry = toRightSideGeometry(layout);
	return createSpace(geometry, getSights(geometry));
};

/** Returns the fields of a layout that are the same in every site of a maneuver. */
export const getDriver = ({ maneuver, seat, vehicle, siteType, roadSign }) => ({
	maneuver,
	seat,
	vehicle,
	siteType,
	roadSign,
});

/** A lesson's site is often its typical site, and that often a reference site. They then share a space. */
export const getSiteSpace = (driver, site) =>
	getCached("space", { ...driver, ...site }, (layout) => createSpace(layout, getSights(layout)));
