const CROSSING_TARGETS = ["pedestrian", "cyclist"];
const TARGETS_WITHOUT_CAR_PART = ["bounds", ...CROSSING_TARGETS];

/** Returns the sentence that names what `contact` hit and with which part of the car. */
export const describeContact = (t, { target, carPart, isCollision }) => {
	if (TARGETS_WITHOUT_CAR_PART.includes(target)) return t(`contact.${target}`);
	if (target === "curb") return t(`contact.${isCollision ? "curbStrike" : "tire"}.${carPart}`);

	return t("contact.collision", {
		target: t(`contact.target.${target}`),
		carPart: t(`contact.carPart.${carPart}`),
	});
};

/** Returns the sentence that says how to get clear of `contact`. */
export const describeContactExit = (t, { target, backOffGear }) =>
	t(`driving.contact.${CROSSING_TARGETS.includes(target) ? "wait" : backOffGear}`);
