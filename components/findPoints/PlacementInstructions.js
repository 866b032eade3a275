import { useTranslation } from "react-i18next";
import { describePosition } from "../../captions/placementText";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { InstructionList } from "../inCar/InstructionList";
import { ROPE_END_NAMES } from "./PlacementDiagram";

const RUN_ICONS = ["swap-horizontal", "swap-vertical"];
const DOOR_MIRROR_GAZES = ["mirrorL", "mirrorR"];

const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

const getViewKey = ({ step: { gaze, gear }, isAtMirrorTop }) => {
	if (gaze === "camera") return "camera";
	if (!DOOR_MIRROR_GAZES.includes(gaze) || gear !== "reverse") return "window";
	return isAtMirrorTop ? "mirrorTop" : "mirror";
};

/** How to measure `placement`, what to put there and how to look at it. */
export const PlacementInstructions = ({ placement }) => {
	const { t } = useTranslation();
	const format = { t, ...useUnitFormat() };
	const { step, objectType, positions } = placement;

	return (
		<>
			{positions.map((position, index) => {
				const { origin, runs } = describePosition(position, format);
				return (
					<InstructionList
						key={index}
						title={positions.length > 1 ? `${ROPE_END_NAMES[index]} · ${origin}` : origin}
						rows={runs.map(({ text, paces }, runIndex) => ({
							icon: RUN_ICONS[runIndex],
							title: capitalizeText(text),
							description: paces,
						}))}
					/>
				);
			})}
			<InstructionList
				title={t("findPoints.then")}
				rows={[
					{
						icon: "locate",
						tone: "warning",
						title: t(`findPoints.object.${objectType}.title`),
						description: t(`findPoints.object.${objectType}.description`),
					},
					{
						icon: "eye-outline",
						tone: "warning",
						title: t(`lesson.gaze.${step.gaze}`),
						description: t(`findPoints.view.${getViewKey(placement)}`),
					},
				]}
			/>
		</>
	);
};
