import { toDegrees } from "../../simulation/geometry/angles";

/** Three decimals are a millimeter, and never use the exponent notation that SVG parsers may reject. */
const formatNumber = (value) => value.toFixed(3);

/** A template tag for SVG path data and transforms that formats each number. */
export const formatSvg = (strings, ...values) =>
	strings.reduce((text, part, index) => text + formatNumber(values[index - 1]) + part);

export const formatPolyline = (points) =>
	`M${points.map(({ x, y }) => `${formatNumber(x)} ${formatNumber(y)}`).join("L")}`;

export const formatRectangle = (x1, y1, x2, y2) => formatSvg`M${x1} ${y1}H${x2}V${y2}H${x1}Z`;

export const formatCircle = (x, y, radius) =>
	formatSvg`M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0` +
	formatSvg`a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export const formatPoseTransform = ({ x, y, headingRad }) =>
	formatSvg`translate(${x} ${y}) rotate(${toDegrees(headingRad)})`;

/** Joins `formatItem(x, index)` for every multiple of `spacingM` in and just outside `region`. */
export const repeatAlongX = (region, spacingM, formatItem) => {
	const lastIndex = Math.ceil(region.maxX / spacingM);
	let pathData = "";
	for (let index = Math.floor(region.minX / spacingM); index <= lastIndex; index++) {
		pathData += formatItem(index * spacingM, index);
	}
	return pathData;
};
