import { StyleSheet, View } from "react-native";
import { useWindowClass } from "../../hooks/useWindowClass";
import { findBlamedTiming } from "../../simulation/scoring/turnTimings";
import { GUTTER, ITEM_GAP } from "../../theme/metrics";
import { CoachingCard } from "./CoachingCard";
import { MetricTiles } from "./MetricTiles";
import { ReplayPanel } from "./ReplayPanel";
import { ResultNotices } from "./ResultNotices";
import { SafetyChecks } from "./SafetyChecks";
import { SeatComparisonPanel } from "./SeatComparisonPanel";
import { TurnTimings } from "./TurnTimings";
import { useReplay } from "./useReplay";

/** The review, in two columns when the window is wide. `onSeek` scrolls the replay into view. */
export const AttemptReview = ({ attempt, coachingActions, onSeek }) => {
	const { isWide } = useWindowClass();
	const blamedTiming = findBlamedTiming(attempt);
	const columnStyle = isWide && styles.wideColumn;
	const replay = useReplay(attempt);

	const showMoment = (moment) => {
		replay.seekToMoment(moment);
		onSeek();
	};

	return (
		<>
			<View style={[styles.group, isWide && styles.wideRow]}>
				<View style={[styles.group, columnStyle]}>
					<ReplayPanel layout={attempt.layout} replay={replay} />
					<MetricTiles checks={attempt.checks} />
					<ResultNotices attempt={attempt} />
				</View>
				<View style={[styles.sections, columnStyle]}>
					<CoachingCard attempt={attempt}>{coachingActions}</CoachingCard>
					<TurnTimings attempt={attempt} onShowMoment={showMoment} />
					<SafetyChecks attempt={attempt} onShowMoment={showMoment} />
				</View>
			</View>
			{blamedTiming && <SeatComparisonPanel attempt={attempt} timing={blamedTiming} />}
		</>
	);
};

const styles = StyleSheet.create({
	group: { gap: ITEM_GAP },
	sections: { gap: GUTTER },
	wideRow: { flexDirection: "row", gap: GUTTER },
	wideColumn: { flex: 1 },
});
