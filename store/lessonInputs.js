import {
	selectActiveCar,
	selectCustomSpot,
	selectProfile,
	selectScenarioDefaults,
	selectSeat,
} from "./selectors";

const VARIED_STREET_LEVELS = ["cues", "test"];

/** The seed that a preload has drawn, which the next varied street takes. */
let reservedSeed = null;

/** Returns the seed of the street, or null for the typical one. */
const resolveSeed = ({ level, isDemo, isPreload, seed: pinnedSeed }, random) => {
	if (pinnedSeed !== undefined) return pinnedSeed;
	if (isDemo || !VARIED_STREET_LEVELS.includes(level)) return null;
	const seed = reservedSeed ?? random.createSeed();
	reservedSeed = isPreload ? seed : null;
	return seed;
};

/**
 * Returns the `{ scenario, car, seat }` with which a lesson opens now. `request.scenario` can be a
 * stored one, so its aid, its seed, its test center and a custom spot that is still saved are
 * replaced. A `practice` run resumes a stored attempt and keeps that attempt's scenario, car and seat.
 * With `isPreload`, the next request gets the same street.
 */
export const resolveLessonInputs =
	(request) =>
	(dispatch, getState, { services }) => {
		const { practice } = request;
		if (practice) return { scenario: request.scenario, car: practice.car, seat: practice.seat };

		const state = getState();
		const { seed: _seed, testCenter: _testCenter, customSpot, ...choices } = request.scenario;
		const { testCenter } = selectProfile(state);
		const seed = resolveSeed(request, services.random);
		const scenario = {
			...choices,
			aid: selectScenarioDefaults(state).aid,
			...(customSpot && { customSpot: selectCustomSpot(state, customSpot.id) ?? customSpot }),
			...(choices.roadTestId && testCenter && { testCenter }),
			...(seed !== null && { seed }),
		};
		return { scenario, car: selectActiveCar(state), seat: selectSeat(state) };
	};
