import unimplementedMethodNames from "../e2e/support/expoGlUnimplemented.json";

/**
 * Returns an expo-gl context that draws nothing and appends each method name to `callNames`. Each
 * GL enum is its own name, and every program links and has no active uniform or attribute.
 */
export const createFakeGlContext = () => {
	const callNames = [];
	const parameters = {
		VERSION: "OpenGL ES 3.0",
		VIEWPORT: [0, 0, 1, 1],
		SCISSOR_BOX: [0, 0, 1, 1],
	};
	const implementations = {
		getContextAttributes: () => ({}),
		getExtension: () => null,
		getParameter: (name) => parameters[name] ?? 2048,
		getProgramParameter: (program, name) => (name === "LINK_STATUS" ? true : 0),
		getProgramInfoLog: () => "",
		getShaderInfoLog: () => "",
	};

	const createMethod =
		(name) =>
		(...values) => {
			if (unimplementedMethodNames.includes(name)) {
				throw new Error(`expo-gl does not implement ${name}`);
			}
			callNames.push(name);
			return name in implementations ? implementations[name](...values) : {};
		};

	return new Proxy(
		{
			callNames,
			drawingBufferWidth: 1,
			drawingBufferHeight: 1,
			COLOR_BUFFER_BIT: 1,
			DEPTH_BUFFER_BIT: 2,
		},
		{ get: (context, name) => (context[name] ??= /^[A-Z]/.test(name) ? name : createMethod(name)) },
	);
};
