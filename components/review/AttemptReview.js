import { useWindowClass } from "../../hooks/useWindowClass";
import { findBlamedTiming } from "../../simulation/scoring/turnTimings";
import { AttemptPreload } from "./AttemptPreload";
import { CoachingCard } from "./CoachingCard";
import { MetricTiles } from "./MetricTiles";
import { ReplayPanel } from "./ReplayPanel";
import { ResultNotices } from "./ResultNotices";
import { ReviewColumns } from "./ReviewColumns";
import { SafetyChecks } from "./SafetyChecks";
import { SeatComparisonPanel } from "./SeatComparisonPanel";
import { TurnTimings } from "./TurnTimings";
import { useReplay } from "./useReplay";

/** The review, in two columns when the window is wide. `onSeek` scrolls the replay into view. */
export const AttemptReview = ({ attempt, coachingActions, onSeek }) => {
	const { isWide } = useWindowClass();
	const blamedTiming = findBlamedTiming(attempt);
	const replay = useReplay(attempt);
	const seatViews = blamedTiming && <SeatComparisonPanel attempt={attempt} timing={blamedTiming} />;

	const showMoment = (moment) => {
		replay.seekToMoment(moment);
		onSeek();
	};
	const turnTimings = <TurnTimings attempt={attempt} onShowMoment={showMoment} />;

	return (
		<>
			<ReviewColumns
				replayColumn={
					<>
						<ReplayPanel layout={attempt.layout} replay={replay} />
						<ResultNotices attempt={attempt} />
						<MetricTiles checks={attempt.checks} />
						{isWide && turnTimings}
					</>
				}
			>
				<CoachingCard attempt={attempt}>{coachingActions}</CoachingCard>
				{!isWide && seatViews}
				{!isWide && turnTimings}
				<SafetyChecks attempt={attempt} onShowMoment={showMoment} />
			</ReviewColumns>
			{isWide && seatViews}
			{!seatViews && <AttemptPreload attempt={attempt} />}
		</>
	);
};
