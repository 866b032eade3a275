import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLengthField } from "../../../hooks/useLengthField";
import { useUnitFormat } from "../../../hooks/useUnitFormat";
import { CUSTOM_SPOT_LIMITS } from "../../../simulation";
import { DEFAULT_PILLAR_SETBACK_M, FIXTURE_WIDTHS_M } from "../../../simulation/layout/bayRow";

/** What the hints quote, and what the drawing shows for a field that has no valid length. */
const EXAMPLE_LENGTHS_MM = {
	lengthMm: 5600,
	widthMm: 2500,
	depthMm: 5000,
	aisleMm: 6000,
	leftPillarMm: 1000 * DEFAULT_PILLAR_SETBACK_M,
	rightPillarMm: 1000 * DEFAULT_PILLAR_SETBACK_M,
};

export const BAY_SIDE_NAMES = ["left", "right"];

const getInitialChoices = (spot, isBay) => {
	const {
		leftSide = "car",
		rightSide = "car",
		isGarage = false,
		frontEnd = "car",
		rearEnd = "car",
	} = spot;
	return isBay ? { leftSide, rightSide, isGarage } : { frontEnd, rearEnd };
};

const describeHints = (t, formatLength) =>
	Object.fromEntries(
		Object.entries(EXAMPLE_LENGTHS_MM).map(([key, lengthMm]) => [
			key,
			t(`mySpot.hint.${key.endsWith("PillarMm") ? "pillarMm" : key}`, {
				example: formatLength(lengthMm / 1000),
			}),
		]),
	);

/** Returns a copy of the JSON `value` whose identity changes only with its content. */
const useStableValue = (value) => {
	const json = JSON.stringify(value);
	return useMemo(() => JSON.parse(json), [json]);
};

/**
 * The state of the inputs that describe a gap or a bay. `customSpot` is null until all are valid,
 * while `draftSpot` always has a size.
 */
export const useSpotFields = (spot, isBay) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const [initialChoices] = useState(() => getInitialChoices(spot, isBay));
	const [choices, setChoices] = useState(initialChoices);
	const setChoice = useCallback(
		(key, value) => setChoices((previous) => ({ ...previous, [key]: value })),
		[],
	);
	const hints = useMemo(() => describeHints(t, formatLength), [t, formatLength]);
	const getOptions = (key) => ({
		limits: CUSTOM_SPOT_LIMITS[key],
		initialMm: spot[key],
		isMeasured: true,
		hint: hints[key],
	});
	const depthField = useLengthField(getOptions("depthMm"));
	const getPillarOptions = (key) => {
		const { min, max } = CUSTOM_SPOT_LIMITS[key];
		const bayEndMm =
			(depthField.lengthMm ?? EXAMPLE_LENGTHS_MM.depthMm) - 1000 * FIXTURE_WIDTHS_M.pillar;
		return { ...getOptions(key), limits: { min, max: Math.min(max, bayEndMm) } };
	};
	const fields = {
		lengthMm: useLengthField(getOptions("lengthMm")),
		widthMm: useLengthField(getOptions("widthMm")),
		depthMm: depthField,
		aisleMm: useLengthField(getOptions("aisleMm")),
		leftPillarMm: useLengthField(getPillarOptions("leftPillarMm")),
		rightPillarMm: useLengthField(getPillarOptions("rightPillarMm")),
	};

	const pillarKeys = BAY_SIDE_NAMES.filter((side) => choices[`${side}Side`] === "pillar").map(
		(side) => `${side}PillarMm`,
	);
	const usedKeys = isBay
		? ["widthMm", ...(depthField.isEmpty ? [] : ["depthMm"]), "aisleMm", ...pillarKeys]
		: ["lengthMm"];
	const draftSpot = useStableValue({
		...Object.fromEntries(
			usedKeys.map((key) => [key, fields[key].lengthMm ?? EXAMPLE_LENGTHS_MM[key]]),
		),
		...choices,
	});
	const invalidKey = usedKeys.find((key) => fields[key].lengthMm === null);

	return {
		fields,
		choices,
		draftSpot,
		invalidKey,
		customSpot: invalidKey ? null : draftSpot,
		isDirty:
			usedKeys.concat("depthMm").some((key) => fields[key].isDirty) ||
			Object.keys(choices).some((key) => choices[key] !== initialChoices[key]),
		setChoice,
		validate: () => usedKeys.forEach((key) => fields[key].validate()),
	};
};
