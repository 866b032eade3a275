import { getGuidelines } from "../../simulation/attempt";
import { hasAid } from "../../simulation/scenario";
import { createGroundOverlay } from "./createGroundOverlay";

const RED = [1, 0.23, 0.19, 0.95];
const YELLOW = [1, 0.89, 0.2, 0.95];
const GREEN = [0.2, 0.87, 0.45, 0.95];

const getZoneColor = (distanceM) => {
	if (distanceM <= 0.5) return RED;
	return distanceM <= 1 ? YELLOW : GREEN;
};

/** A line widens with its distance from the bumper, or perspective would thin it to nothing. */
const getTrackWidthM = (distanceM) => 0.06 + 0.04 * distanceM;
const getMarkWidthM = (distanceM) => 0.045 + 0.04 * distanceM * distanceM;

/** Returns the car-frame tracks of the rear corners in reverse, with a bar at each marked distance. */
export const createGuidelineOverlay = ({ vehicle, scenario }) => {
	const guidelines = getGuidelines(vehicle, 0);
	const { left, right, marks } = guidelines;
	const { mesh, addLine, commitShapes } = createGroundOverlay({
		layerName: "guidelines",
		quadCount: 2 * left.length + marks.length,
	});
	const isFitted = hasAid(scenario, "guidelines");
	let drawnSteerRad = null;

	const drawGuidelines = () => {
		let pointIndex = 1;
		for (let markIndex = 0; markIndex < marks.length; markIndex++) {
			const mark = marks[markIndex];
			const color = getZoneColor(mark.distanceM);
			for (; pointIndex <= mark.pointIndex; pointIndex++) {
				const widthM = getTrackWidthM((mark.distanceM * pointIndex) / mark.pointIndex);
				addLine(left[pointIndex - 1], left[pointIndex], widthM, color);
				addLine(right[pointIndex - 1], right[pointIndex], widthM, color);
			}
			addLine(left[mark.pointIndex], right[mark.pointIndex], getMarkWidthM(mark.distanceM), color);
		}
		commitShapes();
	};

	const update = ({ gear, steerRad }) => {
		mesh.visible = isFitted && gear === "reverse";
		if (!mesh.visible || steerRad === drawnSteerRad) return;
		drawnSteerRad = steerRad;
		getGuidelines(vehicle, steerRad, guidelines);
		drawGuidelines();
	};

	return { mesh, update };
};
