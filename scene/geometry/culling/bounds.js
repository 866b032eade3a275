/** @typedef {{ x, y, z, halfX, halfY, halfZ }} Bounds An axis-aligned box: center and half sizes. */

/** @returns {Bounds} */
export const createBounds = (minX, minY, minZ, maxX, maxY, maxZ) => ({
	x: (minX + maxX) / 2,
	y: (minY + maxY) / 2,
	z: (minZ + maxZ) / 2,
	halfX: (maxX - minX) / 2,
	halfY: (maxY - minY) / 2,
	halfZ: (maxZ - minZ) / 2,
});

/** @returns {Bounds} The box around `first` and `second`. */
export const mergeBounds = (first, second) =>
	createBounds(
		Math.min(first.x - first.halfX, second.x - second.halfX),
		Math.min(first.y - first.halfY, second.y - second.halfY),
		Math.min(first.z - first.halfZ, second.z - second.halfZ),
		Math.max(first.x + first.halfX, second.x + second.halfX),
		Math.max(first.y + first.halfY, second.y + second.halfY),
		Math.max(first.z + first.halfZ, second.z + second.halfZ),
	);

/** Sets `target` to the box around `bounds` after `matrix`, which may turn only about z. */
export const transformBounds = (target, { x, y, z, halfX, halfY, halfZ }, { elements: m }) => {
	target.x = m[0] * x + m[4] * y + m[12];
	target.y = m[1] * x + m[5] * y + m[13];
	target.z = z + m[14];
	target.halfX = Math.abs(m[0]) * halfX + Math.abs(m[4]) * halfY;
	target.halfY = Math.abs(m[1]) * halfX + Math.abs(m[5]) * halfY;
	target.halfZ = halfZ;
};
