import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { READINESS_RULE } from "../../captions/progressText";
import { useLessonNames } from "../../hooks/useLessonNames";
import { selectLevelProgress, selectRoadTestProgress } from "../../store/selectors";
import { listReadiness } from "../../utils/readiness";
import { AppText } from "../AppText";
import { Section } from "../Section";
import { BestResultRow } from "./BestResultRow";
import { CollapsedCardGrid } from "./CollapsedCardGrid";
import { ReadinessCard } from "./ReadinessCard";

/** A card for each variant and road test that has a result. A road test's also has its best one. */
export const Readiness = ({ onOpen }) => {
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const roadTestProgress = useSelector(selectRoadTestProgress);
	const entries = listReadiness(useSelector(selectLevelProgress), roadTestProgress);
	if (entries.length === 0) return null;

	return (
		<Section title={t("readiness.title")}>
			<AppText variant="secondary">{t("readiness.rule", READINESS_RULE)}</AppText>
			<CollapsedCardGrid expandLabel={t("readiness.showAll", { cardCount: entries.length })}>
				{entries.map(({ maneuverId, roadTestId, readiness, mistake }) => (
					<ReadinessCard
						key={roadTestId ?? maneuverId}
						title={
							roadTestId
								? `${t("roadTest.title")} · ${t(`roadTest.name.${roadTestId}`)}`
								: getVariantName(maneuverId)
						}
						readiness={readiness}
						mistake={mistake}
					>
						{roadTestId && (
							<BestResultRow isBrief progress={roadTestProgress[roadTestId]} onOpen={onOpen} />
						)}
					</ReadinessCard>
				))}
			</CollapsedCardGrid>
		</Section>
	);
};
