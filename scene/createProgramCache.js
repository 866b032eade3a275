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
import { createRenderPipeline } from "./passes/createRenderPipeline";
import { findAcquiredSceneGraph } from "./sceneGraphPool";

const ALL_LAYERS_MASK = ~0;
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
	const setScene = (scene, layerMask = ALL_LAYERS_MASK) => {
		const previousEntries = entriesByKey;
		entriesByKey = new Map();
		for (const mesh of scene.getObjectsByProperty("isMesh", true)) {
			if (!(mesh.layers.mask & layerMask)) continue;
			const key = getProgramKey(mesh);
			const entry = previousEntries.get(key) ?? { mesh: createProxyMesh(mesh), status: "unlinked" };
			entriesByKey.set(key, entry);
		}
		for (const [key, { mesh }] of previousEntries) {
			if (!entriesByKey.has(key)) disposeMesh(mesh);
		}
	};

	/** Does the same for the scene of `layout`, which another context may be drawing. */
	const setLayout = (renderer, layout, layerMask) => {
		const acquiredSceneGraph = findAcquiredSceneGraph(layout);
		const pipeline = acquiredSceneGraph ? null : createRenderPipeline(renderer, layout);
		setScene((acquiredSceneGraph ?? pipeline.sceneGraph).scene, layerMask);
		pipeline?.dispose();
	};

	/**
	 * Links one program, and returns false when none was left. The queries of a link wait until the
	 * next call, so the driver compiles while the thread is free.
	 */
	const linkNext = (renderer) => {
		for (const program of renderer.info.programs) program.getUniforms();
		const [entry] = listEntries("unlinked");
		if (entry) linkProgram(renderer, entry);
		return Boolean(entry);
	};

	/** Does the same, or draws one proxy once all are linked. No query follows a draw. */
	const compileNext = (renderer) => {
		if (linkNext(renderer)) return true;
		const [entry] = listEntries("linked");
		if (entry) drawProxy(renderer, entry, [renderTarget, null]);
		return Boolean(entry);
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

	return { setScene, setLayout, linkNext, compileNext, compileAll, dispose };
};
