import { isGarageScenario } from "../../simulation/scenario";

/** Unit vector toward the sun for `roadSign` +1: behind the driver, so that it lights the curb face. */
export const SUN_DIRECTION = [-0.5, 0.3, 0.812];

export const STREET_LAMP_SPACING_M = 16;
export const STREET_LAMP_HEIGHT_M = 4.2;

/** Colors are 0xRRGGBB; lights are RGB factors. Both are in display space. */
const ATMOSPHERES = {
	day: {
		isSunny: true,
		zenithColor: 0x3f8fe0,
		hazeColor: 0xdceaf0,
		cloudColor: 0xffffff,
		skyLight: [0.82, 0.84, 0.91],
		bounceLight: [0.72, 0.66, 0.6],
		sunLight: [0.36, 0.31, 0.19],
		cabinLight: [1, 1, 1],
		hazeStartM: 18,
		hazeEndM: 170,
	},
	dayRain: {
		zenithColor: 0x7c8b9d,
		hazeColor: 0xb4bec7,
		cloudColor: 0xa3aeba,
		skyLight: [0.86, 0.89, 0.93],
		bounceLight: [0.58, 0.6, 0.64],
		sunLight: [0.1, 0.1, 0.09],
		cabinLight: [0.86, 0.88, 0.92],
		hazeStartM: 6,
		hazeEndM: 115,
	},
	night: {
		zenithColor: 0x0a1436,
		hazeColor: 0x35427a,
		skyLight: [0.38, 0.43, 0.6],
		bounceLight: [0.3, 0.3, 0.38],
		sunLight: [0.05, 0.07, 0.1],
		cabinLight: [0.56, 0.58, 0.7],
		hazeStartM: 18,
		hazeEndM: 150,
	},
	nightRain: {
		zenithColor: 0x141b2b,
		hazeColor: 0x39445e,
		cloudColor: 0x2c3549,
		skyLight: [0.4, 0.46, 0.6],
		bounceLight: [0.29, 0.31, 0.38],
		sunLight: [0.02, 0.03, 0.04],
		cabinLight: [0.54, 0.57, 0.67],
		hazeStartM: 6,
		hazeEndM: 115,
	},
	garage: {
		zenithColor: 0xf2f4f2,
		hazeColor: 0x4a5058,
		skyLight: [0.93, 0.94, 0.95],
		bounceLight: [0.7, 0.7, 0.7],
		sunLight: [0.13, 0.13, 0.11],
		cabinLight: [0.8, 0.81, 0.84],
		hazeStartM: 8,
		hazeEndM: 90,
	},
};

export const getAtmosphere = (scenario) =>
	isGarageScenario(scenario)
		? ATMOSPHERES.garage
		: ATMOSPHERES[`${scenario.night ? "night" : "day"}${scenario.rain ? "Rain" : ""}`];
