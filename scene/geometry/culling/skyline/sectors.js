/*
 * The directions around an eye are divided into equal sectors of azimuth. Sector i lies between the
 * boundaries i and i + 1, counterclockwise from the x axis. Within a sector, a sight line is given by
 * its slope: the rise per meter of horizontal distance.
 */

export const SECTOR_COUNT = 256;
/** `index & SECTOR_MASK` wraps any integer into a sector index. */
export const SECTOR_MASK = SECTOR_COUNT - 1;
const SECTOR_RAD = (2 * Math.PI) / SECTOR_COUNT;

export const BOUNDARY_DIRECTIONS = Array.from({ length: SECTOR_COUNT }, (_, index) => ({
	x: Math.cos(index * SECTOR_RAD),
	y: Math.sin(index * SECTOR_RAD),
}));

/** The result is not wrapped. */
export const getSectorIndex = (azimuthRad) => Math.floor(azimuthRad / SECTOR_RAD);
