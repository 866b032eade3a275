import { GLSL3, Matrix4, RawShaderMaterial, Vector4 } from "three";
import { isSignalLit } from "../../simulation/safety/turnSignal";
import { LAMPS } from "../geometry";
import { getAtmosphere } from "./atmosphere";
import { createAtmosphereDefines, VERTEX_PRELUDE } from "./shaderChunks";
import { SOLID_SHADER } from "./solidShader";

const TAIL_LAMP_LEVEL = 0.45;

/**
 * Returns the materials of one lesson. They are raw shaders that write display-space colors, so one
 * program gives the same view on the screen and in a render target.
 */
export const createSceneMaterials = (layout) => {
	const atmosphereDefines = createAtmosphereDefines(layout);
	const headLampLevel = getAtmosphere(layout.scenario).isSunny ? 0 : 1;
	const viewProjectionMatrix = new Matrix4();
	const streetLampRows = new Vector4();
	const ownCarAxis = new Vector4(0, 0, 1, 0);
	const lampLevels = new Float32Array(atmosphereDefines.LAMP_COUNT);
	lampLevels[LAMPS.always] = 1;
	lampLevels[LAMPS.night] = layout.scenario.night ? 1 : 0;
	lampLevels[LAMPS.head] = headLampLevel;
	const materials = [];

	const createMaterial = ({ vertexShader, defines, uniforms, partMatrices, ...parameters }) => {
		const material = new RawShaderMaterial({
			glslVersion: GLSL3,
			vertexShader: VERTEX_PRELUDE + vertexShader,
			defines: { ...atmosphereDefines, ...defines, PART_COUNT: partMatrices?.length ?? false },
			uniforms: {
				viewProjectionMatrix: { value: viewProjectionMatrix },
				lampLevels: { value: lampLevels },
				streetLampRows: { value: streetLampRows },
				ownCarAxis: { value: ownCarAxis },
				partMatrices: { value: partMatrices },
				...uniforms,
			},
			...parameters,
		});
		materials.push(material);
		return material;
	};

	const createSolidMaterial = ({ isInterior = false, partMatrices } = {}) =>
		createMaterial({ ...SOLID_SHADER, defines: { IS_INTERIOR: isInterior }, partMatrices });

	return {
		exterior: createSolidMaterial(),
		streetLampRows,
		ownCarAxis,
		createMaterial,
		createSolidMaterial,
		setCamera: ({ projectionMatrix, matrixWorldInverse }) =>
			viewProjectionMatrix.multiplyMatrices(projectionMatrix, matrixWorldInverse),
		updateLamps: (state) => {
			const { gear, isBraking, signal } = state;
			const signalLevel = isSignalLit(state) ? 1 : 0;
			lampLevels[LAMPS.tail] = isBraking ? 1 : headLampLevel * TAIL_LAMP_LEVEL;
			lampLevels[LAMPS.reverse] = gear === "reverse" ? 1 : 0;
			lampLevels[LAMPS.signalLeft] = signal === "left" ? signalLevel : 0;
			lampLevels[LAMPS.signalRight] = signal === "right" ? signalLevel : 0;
		},
		dispose: () => materials.forEach((material) => material.dispose()),
	};
};
