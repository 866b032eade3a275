import { getPanelPoint } from "../../simulation/body/greenhouse";

export const toCoordinates = ({ x, y, z }) => [x, y, z];

/** Returns the (u, z) `outline` in the car frame, `depthM` inside `panel`. */
export const mapToPanel = (panel, outline, depthM = 0) =>
	outline.map((point) => toCoordinates(getPanelPoint(panel, point[0], point[1], depthM)));

/** Returns the counterclockwise (u, z) corners of the window `opening`, grown by `marginM`. */
export const getWindowCorners = ({ bottom, top }, marginM = 0) => {
	const getCorner = (edge, marginSign, z) => {
		const slope = (top[edge] - bottom[edge]) / (top.z - bottom.z);
		return [bottom[edge] + slope * (z - bottom.z) + marginSign * marginM, z];
	};
	return [
		getCorner("min", -1, bottom.z - marginM),
		getCorner("max", 1, bottom.z - marginM),
		getCorner("max", 1, top.z + marginM),
		getCorner("min", -1, top.z + marginM),
	];
};

/** Returns whether a counterclockwise (u, z) polygon on `panel` faces out of the car. */
export const isWindingOutward = (panel) => (panel.axis === "x") === panel.outwardSign > 0;
