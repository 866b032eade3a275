/** Unit vector toward the sun for `roadSign` +1: behind the driver, so that it lights the curb face. */
export const SUN_DIRECTION = [-0.45, 0.42, 0.788];

export const STREET_LAMP_SPACING_M = 16;
export const STREET_LAMP_HEIGHT_M = 4.2;

/** Colors are 0xRRGGBB; lights are RGB factors. Both are in display space. */
const ATMOSPHERES = {
	day: {
		zenithColor: 0x3f8fe0,
		hazeColor: 0xdceaf0,
		cloudColor: 0xffffff,
		skyLight: [0.76, 0.79, 0.87],
		bounceLight: [0.6, 0.56, 0.54],
		sunLight: [0.42, 0.35, 0.2],
		cabinLight: [1, 1, 1],
		hazeStartM: 18,
		hazeEndM: 170,
	},
	dayRain: {
		zenithColor: 0x6f7d8e,
		hazeColor: 0xb4bec7,
		cloudColor: 0x8793a1,
		skyLight: [0.82, 0.85, 0.9],
		bounceLight: [0.5, 0.52, 0.57],
		sunLight: [0.1, 0.1, 0.09],
		cabinLight: [0.86, 0.88, 0.92],
		hazeStartM: 6,
		hazeEndM: 115,
	},
	night: {
		zenithColor: 0x070d26,
		hazeColor: 0x28335c,
		cloudColor: 0x2e3a63,
		skyLight: [0.33, 0.37, 0.53],
		bounceLight: [0.24, 0.23, 0.3],
		sunLight: [0.05, 0.07, 0.1],
		cabinLight: [0.56, 0.58, 0.7],
		hazeStartM: 18,
		hazeEndM: 150,
	},
	nightRain: {
		zenithColor: 0x10151f,
		hazeColor: 0x2f3749,
		cloudColor: 0x262d3d,
		skyLight: [0.35, 0.39, 0.5],
		bounceLight: [0.23, 0.24, 0.3],
		sunLight: [0.02, 0.03, 0.04],
		cabinLight: [0.54, 0.57, 0.67],
		hazeStartM: 6,
		hazeEndM: 115,
	},
};

export const getAtmosphere = ({ night, rain }) =>
	ATMOSPHERES[`${night ? "night" : "day"}${rain ? "Rain" : ""}`];
