import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { describeReason } from "../../captions/progressText";
import { useLessonNames } from "../../hooks/useLessonNames";
import { useWindowClass } from "../../hooks/useWindowClass";
import { LinkRow } from "../LinkRow";

/** Below this width, the reason needs the room of the icon. */
const MIN_ICON_ROW_WIDTH = 360;

const getRoutineParams = (nextDrive) => {
	const { maneuverId, spotSize } = nextDrive.scenario;
	return { maneuverId, spotSize, nextDrive };
};

/** Each returns the arguments of `navigate` for a suggestion's `{ scenario, level }`. */
const ROUTES = {
	demo: (lesson) => ["Demo", lesson],
	drive: (lesson) => ["Simulator", lesson],
	drill: (lesson) => ["RecallDrill", getRoutineParams(lesson)],
	routine: (lesson) => ["MyRoutine", getRoutineParams(lesson)],
	roadTest: ({ scenario: { roadTestId } }) => ["RoadTest", { roadTestId }],
	inCar: () => ["InCarSetup"],
};

/** Opens the suggested drill. It names the variant only when that is not the one of `lastScenario`. */
export const SuggestionRow = ({ suggestion, lastScenario }) => {
	const { drillType, scenario, level, reason } = suggestion;
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { getLevelName, getVariantName } = useLessonNames();
	const { scaledWidth } = useWindowClass();
	const isReady = reason.reasonType === "ready";
	const icon = isReady ? "ribbon-outline" : "bulb-outline";
	const lastName = lastScenario.roadTestId
		? t(`roadTest.name.${lastScenario.roadTestId}`)
		: getVariantName(lastScenario.maneuverId);
	const names = [
		t(`suggestion.drill.${drillType}`, { level: getLevelName(level) }),
		scenario.maneuverId !== lastScenario.maneuverId && getVariantName(scenario.maneuverId),
	];

	return (
		<LinkRow
			icon={scaledWidth >= MIN_ICON_ROW_WIDTH && icon}
			tone={isReady ? "success" : "action"}
			title={t("suggestion.title", { drill: names.filter(Boolean).join(" · ") })}
			description={describeReason(t, reason, lastName)}
			onPress={() => navigation.navigate(...ROUTES[drillType]({ scenario, level }))}
		/>
	);
};
