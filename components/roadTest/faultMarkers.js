import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";

/** @returns {import("../review/replayMarkers").ReplayMarker[]} One for each moment with a fault. */
export const getFaultMarkers = (attempt) =>
	getScoreSheet(attempt)
		.faults.filter(({ pathIndex }, index, faults) => pathIndex !== faults[index + 1]?.pathIndex)
		.map(({ pathIndex, letter, contact }) => ({
			pathIndex,
			...(contact && { point: { x: contact.x, y: contact.y } }),
			label: letter,
			color: "contact",
			legendKey: "roadTest.sheet.fault",
		}));
