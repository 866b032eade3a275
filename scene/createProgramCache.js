import {
	BufferAttribute,
	BufferGeometry,
	Camera,
	RawShaderMaterial,
	Sphere,
	WebGLRenderTarget,
} from "three";
import { createMesh } from "./geometry";
import { disposeMesh } from "./overlays/createOverlayMesh";

const camera = new Camera();

const getProgramKey = ({ name, material: { defines, vertexShader, fragmentShader } }) =>
	name + JSON.stringify(defines) + vertexShader + fragmentShader;

/** Returns a triangle of no area with the program, the GL state and the vertex format of a mesh. */
const createProxyMesh = ({ name, geometry, material }) => {
	const triangle = new BufferGeometry().setIndex([0, 1, 2]);
	// three cannot compute the bounds of an overlay's two-component positions.
	triangle.boundingSphere = new Sphere();
	for (const [attributeName, attribute] of Object.entries(geometry.attributes)) {
		const { array, itemSize, normalized } = attribute;
		const zeros = new array.constructor(3 * itemSize);
		triangle.setAttribute(attributeName, new BufferAttribute(zeros, itemSize, normalized));
	}
	return createMesh(name, triangle, new RawShaderMaterial().copy({ ...material, uniforms: {} }));
};

/**
 * Returns a cache that keeps the shader programs of one scene compiled after that scene is disposed.
 * three deletes a program with its last material, so the cache holds a proxy mesh for each. A proxy
 * is also drawn, because drivers finish compiling at the first draw call for each kind of target.
 */
export const createProgramCache = () => {
	const renderTarget = new WebGLRenderTarget();
	let entriesByKey = new Map();

	const listEntries = (status) =>
		[...entriesByKey.values()].filter((entry) => entry.status === status);

	const linkProgram = (renderer, entry) => {
		renderer.compile(entry.mesh, camera);
		entry.status = "linked";
	};

	const drawProxy = (renderer, entry, targets) => {
		for (const target of targets) {
			renderer.setRenderTarget(target);
			renderer.render(entry.mesh, camera);
		}
		renderer.getContext().flush();
		entry.status = "ready";
	};

	/** Replaces the cached programs with those of `scene`, and keeps the ones that both use. */
	const setScene = (scene) => {
		const previousEntries = entriesByKey;
		entriesByKey = new Map();
		for (const mesh of scene.getObjectsByProperty("isMesh", true)) {
			const key = getProgramKey(mesh);
			const entry = previousEntries.get(key) ?? { mesh: createProxyMesh(mesh), status: "unlinked" };
			entriesByKey.set(key, entry);
		}
		for (const [key, { mesh }] of previousEntries) {
			if (!entriesByKey.has(key)) disposeMesh(mesh);
		}
	};

	/**
	 * Links one program, or draws one proxy once all are linked, and returns false when nothing was
	 * left. The queries of a link wait until the next call and none follows a draw, so the driver
	 * compiles while the thread is free.
	 */
	const compileNext = (renderer) => {
		for (const program of renderer.info.programs) program.getUniforms();
		const [unlinkedEntry] = listEntries("unlinked");
		const [linkedEntry] = listEntries("linked");
		if (unlinkedEntry) linkProgram(renderer, unlinkedEntry);
		else if (linkedEntry) drawProxy(renderer, linkedEntry, [renderTarget, null]);
		return Boolean(unlinkedEntry ?? linkedEntry);
	};

	/** All links precede the first query, so that the driver can run them in parallel. */
	const compileAll = (renderer) => {
		for (const entry of listEntries("unlinked")) linkProgram(renderer, entry);
		for (const entry of listEntries("linked")) drawProxy(renderer, entry, [null]);
	};

	/** Deletes the GL objects. Another context can then compile the same programs. */
	const dispose = () => {
		renderTarget.dispose();
		for (const entry of entriesByKey.values()) {
			disposeMesh(entry.mesh);
			entry.status = "unlinked";
		}
	};

	return { setScene, compileNext, compileAll, dispose };
};
