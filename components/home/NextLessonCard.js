import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { LEVELS } from "../../simulation/scenario";
import {
	selectLastLesson,
	selectLevelProgress,
	selectRoadTestProgress,
} from "../../store/selectors";
import { suggestDrill } from "../../utils/suggestion";
import { useLessonPreload } from "../preload/useLessonPreload";
import { LessonCard } from "./LessonCard";
import { SuggestionRow } from "./SuggestionRow";
import { useNextScenario } from "./useNextScenario";

/** A suggestion with one of these reasons states the learner's readiness, which Continue does not. */
const READINESS_REASON_TYPES = ["ready", "notReady"];

/**
 * Continues the last Demo or drive, at the next level while that is unlocked and untried. Starts the
 * first Demo when there has been no lesson.
 */
export const NextLessonCard = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { getVariantName, getLessonSummary, getSpotName } = useLessonNames();
	const lastLesson = useSelector(selectLastLesson);
	const scenario = useNextScenario();
	const suggestion = suggestDrill(
		lastLesson,
		useSelector(selectLevelProgress),
		useSelector(selectRoadTestProgress),
	);
	const { level: lastLevel, isDemo } = lastLesson ?? { level: LEVELS[0], isDemo: true };
	const isScoredDrive = !isDemo && !scenario.customSpot;
	const hasNewLevel = isScoredDrive && suggestion.reason.reasonType === "newLevel";
	const isNextLevel = LEVELS[LEVELS.indexOf(lastLevel) + 1] === suggestion?.level;
	const level = hasNewLevel && isNextLevel ? suggestion.level : lastLevel;
	const isSuggestionRedundant =
		isScoredDrive &&
		suggestion.drillType === "drive" &&
		suggestion.level === level &&
		!READINESS_REASON_TYPES.includes(suggestion.reason.reasonType);
	useLessonPreload({ scenario, level, isDemo });

	const summary = isDemo
		? `${t("names.demo")} · ${getSpotName(scenario)}`
		: getLessonSummary(scenario, level);

	return (
		<LessonCard
			label={t(lastLesson ? "home.continue" : "home.start")}
			title={getVariantName(scenario.maneuverId)}
			description={lastLesson ? summary : t("home.startDescription")}
			onPress={() => navigation.navigate(isDemo ? "Demo" : "Simulator", { scenario, level })}
		>
			{suggestion && !isSuggestionRedundant && (
				<SuggestionRow suggestion={suggestion} lastScenario={scenario} />
			)}
		</LessonCard>
	);
};
