export const SIDES = [
	{ side: "L", sideName: "left", ySign: 1 },
	{ side: "R", sideName: "right", ySign: -1 },
];
