import { useTranslation } from "react-i18next";
import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";
import { AppText } from "../AppText";
import { Notice } from "../Notice";
import { AttemptPreload } from "../review/AttemptPreload";
import { ReplayPanel } from "../review/ReplayPanel";
import { ReviewColumns } from "../review/ReviewColumns";
import { useReplay } from "../review/useReplay";
import { CriteriaList } from "./CriteriaList";
import { FaultList } from "./FaultList";
import { PracticeCard } from "./PracticeCard";

/** The result of a road test. `onSeek` scrolls the replay into view. */
export const ScoreSheet = ({ attempt, onSeek }) => {
	const { t } = useTranslation();
	const replay = useReplay(attempt);
	const { assessedChecks, faults, worstCheck } = getScoreSheet(attempt);

	const showFault = (moment) => {
		replay.seekToMoment(moment);
		onSeek();
	};

	return (
		<ReviewColumns
			replayColumn={
				<>
					<ReplayPanel layout={attempt.layout} replay={replay} />
					{worstCheck ? (
						<FaultList faults={faults} onShowMoment={showFault} />
					) : (
						<Notice tone="success" message={t("roadTest.sheet.faultless")} />
					)}
				</>
			}
		>
			{worstCheck && <PracticeCard attempt={attempt} check={worstCheck} />}
			<CriteriaList checks={attempt.checks} assessedChecks={assessedChecks} />
			<AppText variant="secondary">{t(`roadTest.note.${attempt.scenario.roadTestId}`)}</AppText>
			<AppText variant="secondary">{t("roadTest.disclaimer")}</AppText>
			<AttemptPreload attempt={attempt} />
		</ReviewColumns>
	);
};
