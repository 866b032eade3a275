/** Returns the SVG path of an arc of at most 180°; angles run clockwise from 12 o'clock. */
export const getArcPath = (centerX, centerY, radius, startRad, endRad) => {
	"worklet";
	const formatPoint = (angleRad) => {
		const x = centerX + radius * Math.sin(angleRad);
		const y = centerY - radius * Math.cos(angleRad);
		return `${x.toFixed(2)} ${y.toFixed(2)}`;
	};
	const sweepFlag = endRad > startRad ? 1 : 0;
	return `M${formatPoint(startRad)}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(endRad)}`;
};
