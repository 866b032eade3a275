import LANDMARK_GROUPS from "../../assets/data/landmarks.json";

/** The cost of each position down a ranked list in landmarks.json. */
const RANK_COST = 0.15;

/** Looking over the shoulder while driving forward is the last resort. */
const BACKWARD_GAZE_COST = 7;

const rankExisting = (ids, itemsById, baseCost) =>
	ids
		.map((id, index) => ({ item: itemsById.get(id), cost: baseCost + index * RANK_COST }))
		.filter(({ item }) => item);

const getGazeCost = (textKey, gaze) =>
	gaze.startsWith("shoulder") && LANDMARK_GROUPS.forwardSteps.includes(textKey)
		? BACKWARD_GAZE_COST
		: 0;

const getGroups = (textKey, includesReserve) => {
	const groups = LANDMARK_GROUPS.steps[textKey];
	if (!includesReserve) return groups;
	const owners = [...new Set(groups.flatMap((group) => group.owners))];
	return [...groups, { ...LANDMARK_GROUPS.reserve, owners }];
};

/**
 * Returns the ranked features of the step `textKey`, each with its ranked sight lines. The reserve
 * adds the pairs that instructors do not use, for cars where no usual pair fits.
 */
export const getCandidates = (sight, textKey, includesReserve) =>
	getGroups(textKey, includesReserve).flatMap(({ cost, parts, owners, features }) => {
		const sightLines = rankExisting(parts.map(sight.orientName), sight.sightLines, 0).map(
			(ranked) => ({ ...ranked, cost: ranked.cost + getGazeCost(textKey, ranked.item.part.gaze) }),
		);
		return owners.flatMap((owner, ownerIndex) => {
			const ids = features.map((name) => `${owner}.${sight.orientName(name)}`);
			return rankExisting(ids, sight.featuresById, cost + ownerIndex * RANK_COST).map((ranked) => ({
				feature: ranked.item,
				cost: ranked.cost,
				sightLines,
			}));
		});
	});
