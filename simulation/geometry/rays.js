/**
 * Tells whether the segment from `origin` to `origin + ray` meets an axis-aligned box. The slab test is
 * unrolled because the reference-point search calls it without a JIT.
 */
export const intersectsBox = ({ min, max }, origin, ray) => {
	let entry = 0;
	let exit = 1;
	let first = (min.x - origin.x) / ray.x;
	let second = (max.x - origin.x) / ray.x;
	entry = Math.max(entry, first < second ? first : second);
	exit = Math.min(exit, first < second ? second : first);
	if (entry > exit) return false;
	first = (min.y - origin.y) / ray.y;
	second = (max.y - origin.y) / ray.y;
	entry = Math.max(entry, first < second ? first : second);
	exit = Math.min(exit, first < second ? second : first);
	if (entry > exit) return false;
	first = (min.z - origin.z) / ray.z;
	second = (max.z - origin.z) / ray.z;
	return Math.max(entry, Math.min(first, second)) <= Math.min(exit, Math.max(first, second));
};
