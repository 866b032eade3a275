import { Vector3 } from "three";
import { createSurface, MeshBuilder } from "../../scene/geometry";
import { getTriangles } from "./support/worldMeshes";

const SURFACE = createSurface(0x102030);
const SHAPES = {
	box: (builder) => builder.addBox([-1, -2, -3], [1, 2, 3], SURFACE),
	cylinder: (builder) => builder.addCylinder([-1, -1, 0], [1, 1, 0], 0.5, SURFACE),
	ellipsoid: (builder) => builder.addEllipsoid([0, 0, 0], [1, 2, 1], SURFACE),
};

describe.each([1, -1])("MeshBuilder in a frame with ySign %i", (ySign) => {
	test.each(Object.keys(SHAPES))("points the faces and normals of a %s outward", (shapeName) => {
		const builder = new MeshBuilder();
		builder.withTransform({ x: 5, headingRad: Math.PI / 2 }, () =>
			builder.withTransform({ x: 2, pitchRad: 0.4, ySign }, () => SHAPES[shapeName](builder)),
		);
		const center = new Vector3(5, 2, 0);
		const geometry = builder.createGeometry();

		getTriangles(geometry).forEach((triangle, index) => {
			const outward = triangle.getMidpoint(new Vector3()).sub(center);
			const vertexNormal = new Vector3().fromBufferAttribute(
				geometry.attributes.normal,
				geometry.index.getX(3 * index),
			);
			expect(triangle.getNormal(new Vector3()).dot(outward)).toBeGreaterThan(0);
			expect(vertexNormal.dot(outward)).toBeGreaterThan(0);
		});
	});
});

test("MeshBuilder writes the color, the finish and the part index of a vertex as bytes", () => {
	const builder = new MeshBuilder();
	const surface = createSurface(0xf08010, { gloss: 1, lamp: 4, decalLayer: 2 });
	builder.withPart(7, () => builder.addVertex(0, 0, 0, 0, 0, 1, surface));
	const { color, finish } = builder.createGeometry().attributes;

	expect(Array.from(color.array)).toEqual([0xf0, 0x80, 0x10, 255]);
	expect(Array.from(finish.array)).toEqual([255, 4, 2, 7]);
});

test("MeshBuilder keeps indices above the 16-bit range", () => {
	const builder = new MeshBuilder();
	while (builder.vertexCount < 70_000) SHAPES.box(builder);

	expect(builder.createGeometry().index.array.at(-1)).toBe(builder.vertexCount - 1);
});
