/**
 * Tells whether the segment from `origin` to `origin + ray` meets an axis-aligned box. The slab test is
 * unrolled because the reference-point search calls it without a JIT.
 */
export const intersectsBox = ({ min, max }, origin, ray) => {
	let first = (min.x - origin.x) / ray.x;
	let second = (max.x - origin.x) / ray.x;
	let entry = first < second ? first : second;
	let exit = first < second ? second : first;
	if (entry < 0) entry = 0;
	if (exit > 1) exit = 1;
	if (entry > exit) return false;
	first = (min.y - origin.y) / ray.y;
	second = (max.y - origin.y) / ray.y;
	if (first > entry && second > entry) entry = first < second ? first : second;
	if (first < exit && second < exit) exit = first < second ? second : first;
	if (entry > exit) return false;
	first = (min.z - origin.z) / ray.z;
	second = (max.z - origin.z) / ray.z;
	return (first <= exit || second <= exit) && (first >= entry || second >= entry);
};
