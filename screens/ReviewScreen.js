import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ButtonRow } from "../components/ButtonRow";
import { EmptyState } from "../components/EmptyState";
import { Icon } from "../components/Icon";
import { AttemptReview } from "../components/review/AttemptReview";
import { PracticeButtons } from "../components/review/PracticeButtons";
import { ScoreSheet } from "../components/roadTest/ScoreSheet";
import { ScreenLayout } from "../components/ScreenLayout";
import { usePalette } from "../context/PaletteContext";
import { useCarName } from "../hooks/useCarName";
import { useDateText } from "../hooks/useDateText";
import { useLessonNames } from "../hooks/useLessonNames";
import { useStoredAttempt } from "../components/review/useStoredAttempt";
import { useWindowClass } from "../hooks/useWindowClass";
import { isRoadTestAttempt } from "../simulation/roadTests";
import { getManeuver } from "../simulation";
import { getUnlockedLevel } from "../store/attemptRanking";
import { requestRatingIfDue } from "../store/attemptThunks";

/** `retryLevel` is the level of the attempt that a practice began from; a fix itself is Guided. */
const LoadedReview = ({ attempt, retryLevel = attempt.level, navigation }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { isLandscapePhone } = useWindowClass();
	const { getVariantName, getLevelName, getLessonSummary } = useLessonNames();
	const { scenario, level, car, passed } = attempt;
	const carName = useCarName(car);
	const variantName = getVariantName(scenario.maneuverId);
	const lessonSummary = `${getLessonSummary(scenario, level)} · ${carName}`;
	const date = useDateText(attempt.startedAt, "PPp");
	const scrollRef = useRef(null);
	const unlockedLevel = getUnlockedLevel(attempt);

	useEffect(() => {
		if (passed) dispatch(requestRatingIfDue());
	}, [passed, dispatch]);

	const scrollToReplay = () => scrollRef.current.scrollTo({ y: 0 });
	const openSimulator = (params) => navigation.replace("Simulator", { scenario, level, ...params });

	// Rehearsing a measured spot includes leaving it.
	const exitManeuverId =
		passed && scenario.customSpot && getManeuver(scenario.maneuverId).exitManeuverId;
	const nextButton = exitManeuverId ? (
		<ActionButton
			icon="exit-outline"
			label={t("mySpot.driveOut")}
			onPress={() => openSimulator({ scenario: { ...scenario, maneuverId: exitManeuverId } })}
		/>
	) : (
		unlockedLevel && (
			<ActionButton
				label={t("review.nextLevel", { level: getLevelName(unlockedLevel) })}
				onPress={() => openSimulator({ level: unlockedLevel })}
			/>
		)
	);
	const retryButton = (
		<ActionButton
			variant={nextButton ? "secondary" : "primary"}
			icon="refresh"
			label={t("common.retry")}
			onPress={() => openSimulator({ level: retryLevel })}
		/>
	);
	const resultIcon = (
		<Icon
			name={passed ? "checkmark-circle" : "alert-circle"}
			size={32}
			color={passed ? "successColor" : "errorColor"}
		/>
	);
	const footer = (
		<ButtonRow>
			{!nextButton && (
				<ActionButton variant="secondary" label={t("common.back")} onPress={navigation.goBack} />
			)}
			{retryButton}
			{nextButton}
		</ButtonRow>
	);

	return (
		<ScreenLayout
			title={t(passed ? "progress.passed" : "review.failed")}
			subtitle={
				isLandscapePhone ? `${variantName} · ${date}\n${lessonSummary}` : `${variantName}\n${date}`
			}
			// A phone in landscape has no height to spare for a footer.
			action={
				isLandscapePhone ? (
					<>
						{resultIcon}
						{retryButton}
					</>
				) : (
					resultIcon
				)
			}
			footer={!isLandscapePhone && footer}
			scrollRef={scrollRef}
		>
			{!isLandscapePhone && (
				<AppText variant="secondaryStrong" style={styles.lessonSummary}>
					{lessonSummary}
				</AppText>
			)}
			{isRoadTestAttempt(attempt) ? (
				<ScoreSheet attempt={attempt} onSeek={scrollToReplay} />
			) : (
				<AttemptReview
					attempt={attempt}
					onSeek={scrollToReplay}
					coachingActions={
						<>
							<PracticeButtons
								attempt={attempt}
								onOpen={(params) => openSimulator({ ...params, retryLevel })}
							/>
							{isLandscapePhone && nextButton}
						</>
					}
				/>
			)}
		</ScreenLayout>
	);
};

export const ReviewScreen = ({ route, navigation }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isLoading, attempt } = useStoredAttempt(route.params.attemptId);
	if (attempt)
		return (
			<LoadedReview
				attempt={attempt}
				retryLevel={route.params.retryLevel}
				navigation={navigation}
			/>
		);

	return (
		<ScreenLayout title={t("review.title")}>
			{isLoading ? (
				<ActivityIndicator
					accessibilityLabel={t("review.loading")}
					size="large"
					color={palette.actionText}
					style={styles.indicator}
				/>
			) : (
				<EmptyState
					icon="document-outline"
					tone="warning"
					title={t("review.missingTitle")}
					message={t("review.missingMessage")}
					actionLabel={t("common.back")}
					onAction={navigation.goBack}
				/>
			)}
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	lessonSummary: { marginVertical: -6, textAlign: "center" },
	indicator: { marginTop: 48 },
});
