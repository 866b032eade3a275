export const BODY_STYLES = ["hatchback", "sedan", "suv", "van", "pickup"];

/** The active car until the user chooses one. */
export const DEFAULT_CAR = {
	id: "default",
	make: "",
	model: "",
	yearFrom: null,
	lengthMm: 4280,
	widthMm: 1790,
	wheelbaseMm: 2630,
	hasCamera: true,
	isCustom: false,
	bodyStyle: "hatchback",
};
