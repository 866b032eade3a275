/** Returns the `rotate` transform value of `clockwiseRad`, without exponent notation. */
export const formatRotation = (clockwiseRad) => {
	"worklet";
	return `${clockwiseRad.toFixed(4)}rad`;
};
