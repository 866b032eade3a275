import { describeCondition } from "./cueText";

/** Returns the two sentences that tell the driver of the GapStreet how to measure a gap. */
export const describeGapRule = ({ rule, exampleGap: { startStep, endStep } }, format) => ({
	start: format.t("gapDrill.startRule", {
		sideGap: format.formatDistance(rule.sideGapM),
		condition: describeCondition(startStep.cue, startStep, format),
	}),
	end: format.t("gapDrill.endRule", { condition: describeCondition(endStep.cue, endStep, format) }),
});

export const describeNeededLength = ({ minLengthM, layout: { vehicle } }, format) =>
	format.t("gapDrill.neededLength", {
		length: format.formatLength(minLengthM),
		margin: format.formatPreciseDistance(minLengthM - vehicle.lengthM),
	});

export const describeGapFit = ({ minLengthM }, { lengthM, fits }, format) =>
	format.t(fits ? "gapDrill.fits" : "gapDrill.tooShort", {
		length: format.formatLength(lengthM),
		difference: format.formatPreciseDistance(lengthM - minLengthM),
	});
