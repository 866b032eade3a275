import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { applyMarksToFix } from "../../captions/markedStepCaptions";
import { useWindowClass } from "../../hooks/useWindowClass";
import { listFixes } from "../../simulation/planner/fixes";
import { selectCuePhotos } from "../../store/selectors";
import { AppText } from "../AppText";
import { Section } from "../Section";
import { TileGrid } from "../TileGrid";
import { FixCard } from "./FixCard";

export const FixList = ({ lesson }) => {
	const { t } = useTranslation();
	const { isWide } = useWindowClass();
	const photos = useSelector(selectCuePhotos);
	const fixes = useMemo(
		() => listFixes(lesson).map((fix) => applyMarksToFix(fix, lesson, photos)),
		[lesson, photos],
	);

	return (
		<Section title={t("routine.openFixes")}>
			<AppText variant="secondary">
				{t(`routine.fixIntroduction.${lesson.layout.siteType}`)}
			</AppText>
			<AppText variant="secondary">{t("routine.lightRule")}</AppText>
			<TileGrid columnCount={isWide ? 2 : 1}>
				{fixes.map((fix, index) => (
					<FixCard key={index} fix={fix} layout={lesson.layout} />
				))}
			</TileGrid>
		</Section>
	);
};
