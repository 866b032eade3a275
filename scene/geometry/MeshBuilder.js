import { Vector3 } from "three";
import { getRing } from "./outlines";
import { VertexWriter } from "./VertexWriter";

const X_AXIS = new Vector3(1, 0, 0);
const Z_AXIS = new Vector3(0, 0, 1);

/** Adds shapes to one merged geometry. A point is [x, y, z]; front faces are counterclockwise. */
export class MeshBuilder extends VertexWriter {
	/** Adds a flat triangle fan. `surfaces` is one surface, or an array with one per point. */
	addPolygon(points, surfaces) {
		const pointCount = points.length;
		let normalX = 0;
		let normalY = 0;
		let normalZ = 0;
		// Newell's method tolerates repeated points and faces that are not exactly planar.
		for (let index = 0, a = points[pointCount - 1]; index < pointCount; index++) {
			const b = points[index];
			normalX += (a[1] - b[1]) * (a[2] + b[2]);
			normalY += (a[2] - b[2]) * (a[0] + b[0]);
			normalZ += (a[0] - b[0]) * (a[1] + b[1]);
			a = b;
		}
		const baseIndex = this.vertexCount;
		const isGradient = surfaces.length !== undefined;
		for (let index = 0; index < pointCount; index++) {
			const point = points[index];
			const surface = isGradient ? surfaces[index] : surfaces;
			this.addVertex(point[0], point[1], point[2], normalX, normalY, normalZ, surface);
			if (index > 1) this.addFace(baseIndex, baseIndex + index - 1, baseIndex + index);
		}
	}

	addTwoSidedPolygon(points, frontSurface, backSurface = frontSurface) {
		this.addPolygon(points, frontSurface);
		this.addPolygon(points.slice().reverse(), backSurface);
	}

	/** Adds the walls and the top of a counterclockwise, convex `outline` of [x, y] points. */
	addPrism(outline, minZ, maxZ, surface, topSurface = surface) {
		const topRing = getRing(outline, maxZ);
		const bottomRing = getRing(outline, minZ);
		this.addLoft([bottomRing, topRing], surface, { isClosed: true, isSmooth: false });
		this.addPolygon(topRing, topSurface);
	}

	/** Adds an axis-aligned box between the corners `min` and `max`. */
	addBox(min, max, surface, { topSurface = surface, hasBottom = true } = {}) {
		const bottomRing = [
			min,
			[max[0], min[1], min[2]],
			[max[0], max[1], min[2]],
			[min[0], max[1], min[2]],
		];
		this.addPrism(bottomRing, min[2], max[2], surface, topSurface);
		if (hasBottom) this.addPolygon(bottomRing.reverse(), surface);
	}

	/**
	 * Joins `rings` of equal point count with quads. The front is the side from which
	 * rings[i][j], rings[i][j + 1], rings[i + 1][j + 1] run counterclockwise. `surface` may be a
	 * function (ringIndex, pointIndex) that returns the surface of that quad, or null for a hole.
	 */
	addLoft(rings, surface, { isClosed = false, isSmooth = true } = {}) {
		const pointCount = rings[0].length;
		const quadCount = isClosed ? pointCount : pointCount - 1;
		const getVertexIndex = isSmooth && this.createLoftVertexCache(rings, isClosed);
		for (let row = 0; row < rings.length - 1; row++) {
			const ring = rings[row];
			const nextRing = rings[row + 1];
			for (let column = 0; column < quadCount; column++) {
				const quadSurface = typeof surface === "function" ? surface(row, column) : surface;
				if (!quadSurface) continue;
				const next = (column + 1) % pointCount;
				if (isSmooth) {
					const firstIndex = getVertexIndex(row, column, quadSurface);
					const oppositeIndex = getVertexIndex(row + 1, next, quadSurface);
					this.addFace(firstIndex, getVertexIndex(row, next, quadSurface), oppositeIndex);
					this.addFace(firstIndex, oppositeIndex, getVertexIndex(row + 1, column, quadSurface));
				} else {
					this.addPolygon(
						[ring[column], ring[next], nextRing[next], nextRing[column]],
						quadSurface,
					);
				}
			}
		}
	}

	/** Returns a function that adds a loft vertex on first use, with a central-difference normal. */
	createLoftVertexCache(rings, isClosed) {
		const pointCount = rings[0].length;
		const lastColumn = pointCount - 1;
		const cachedIndices = new Uint32Array(rings.length * pointCount);
		const cachedSurfaces = new Array(cachedIndices.length);
		return (row, column, surface) => {
			const key = row * pointCount + column;
			if (cachedSurfaces[key] === surface) return cachedIndices[key];
			const ring = rings[row];
			const point = ring[column];
			const left = column > 0 ? ring[column - 1] : isClosed ? ring[lastColumn] : point;
			const right = column < lastColumn ? ring[column + 1] : isClosed ? ring[0] : point;
			const below = row > 0 ? rings[row - 1][column] : point;
			const above = row < rings.length - 1 ? rings[row + 1][column] : point;
			const ux = right[0] - left[0];
			const uy = right[1] - left[1];
			const uz = right[2] - left[2];
			const vx = above[0] - below[0];
			const vy = above[1] - below[1];
			const vz = above[2] - below[2];
			cachedSurfaces[key] = surface;
			cachedIndices[key] = this.addVertex(
				point[0],
				point[1],
				point[2],
				uy * vz - uz * vy,
				uz * vx - ux * vz,
				ux * vy - uy * vx,
				surface,
			);
			return cachedIndices[key];
		};
	}

	/** Adds a cylinder or a cone from the point `start` to `end`. A null `capSurface` omits the caps. */
	addCylinder(start, end, radiusM, surface, options = {}) {
		const { endRadiusM = radiusM, sideCount = 8, capSurface = surface, isSmooth = true } = options;
		const axis = new Vector3(end[0] - start[0], end[1] - start[1], end[2] - start[2]).normalize();
		const u = new Vector3()
			.crossVectors(Math.abs(axis.z) < 0.9 ? Z_AXIS : X_AXIS, axis)
			.normalize();
		const v = axis.cross(u);
		const startRing = [];
		const endRing = [];
		for (let index = 0; index < sideCount; index++) {
			const angleRad = (2 * Math.PI * (index + 0.5)) / sideCount;
			const cos = Math.cos(angleRad);
			const sin = Math.sin(angleRad);
			const x = u.x * cos + v.x * sin;
			const y = u.y * cos + v.y * sin;
			const z = u.z * cos + v.z * sin;
			startRing.push([start[0] + x * radiusM, start[1] + y * radiusM, start[2] + z * radiusM]);
			endRing.push([end[0] + x * endRadiusM, end[1] + y * endRadiusM, end[2] + z * endRadiusM]);
		}
		this.addLoft([startRing, endRing], surface, { isClosed: true, isSmooth });
		if (!capSurface) return;
		if (endRadiusM > 0) this.addPolygon(endRing, capSurface);
		this.addPolygon(startRing.reverse(), capSurface);
	}

	/** Adds an ellipsoid with the semi-axes `radii` ([x, y, z]). `surface` is as for `addLoft`. */
	addEllipsoid(center, radii, surface, { sideCount = 8, bandCount = 5, isSmooth = true } = {}) {
		const rings = [];
		for (let row = 0; row <= bandCount; row++) {
			const polarRad = (Math.PI * row) / bandCount;
			// A pole keeps a small radius, because a ring of identical points has no normal.
			const ringScale = Math.max(Math.sin(polarRad), 0.001);
			const ring = [];
			for (let column = 0; column < sideCount; column++) {
				const angleRad = (2 * Math.PI * column) / sideCount;
				ring.push([
					center[0] + radii[0] * ringScale * Math.cos(angleRad),
					center[1] + radii[1] * ringScale * Math.sin(angleRad),
					center[2] - radii[2] * Math.cos(polarRad),
				]);
			}
			rings.push(ring);
		}
		this.addLoft(rings, surface, { isClosed: true, isSmooth });
	}
}
