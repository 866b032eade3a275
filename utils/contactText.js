const TARGETS_WITHOUT_CAR_PART = ["bounds", "pedestrian", "cyclist"];

/** Returns the sentence that names what `contact` hit and with which part of the car. */
export const describeContact = (t, { target, carPart }) => {
	if (TARGETS_WITHOUT_CAR_PART.includes(target)) return t(`contact.${target}`);
	if (target === "curb") return t(`contact.tire.${carPart}`);

	return t("contact.collision", {
		target: t(`contact.target.${target}`),
		carPart: t(`contact.carPart.${carPart}`),
	});
};
