export const LEVEL_ICONS = {
	guided: "navigate-outline",
	cues: "radio-outline",
	test: "ribbon-outline",
};

export const SITUATION_ICONS = {
	none: "car-outline",
	angledCar: "car-sport-outline",
	post: "pin-outline",
	van: "bus-outline",
	highCurb: "layers-outline",
	markedSpot: "scan-outline",
	traffic: "walk-outline",
	cones: "triangle-outline",
	singleCar: "return-down-back-outline",
};

export const SETTING_ICONS = {
	downtown: "business-outline",
	residential: "home-outline",
	seaside: "boat-outline",
	garage: "cube-outline",
};

export const AID_ICONS = {
	none: "eye-outline",
	beeps: "volume-high-outline",
	camera: "videocam-outline",
	guidelines: "git-merge-outline",
	view360: "sync-outline",
};

export const ROAD_TEST_ICON = "clipboard-outline";

export const MY_SPOT_ICON = "location-outline";
