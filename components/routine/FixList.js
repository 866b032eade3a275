import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowClass } from "../../hooks/useWindowClass";
import { listFixes } from "../../simulation/planner/fixes";
import { AppText } from "../AppText";
import { Section } from "../Section";
import { TileGrid } from "../TileGrid";
import { FixCard } from "./FixCard";

export const FixList = ({ lesson }) => {
	const { t } = useTranslation();
	const { isWide } = useWindowClass();
	const fixes = useMemo(() => listFixes(lesson), [lesson]);

	return (
		<Section title={t("routine.openFixes")}>
			<AppText variant="secondary">
				{t(`routine.fixIntroduction.${lesson.layout.siteType}`)}
			</AppText>
			<TileGrid columnCount={isWide ? 2 : 1}>
				{fixes.map((fix, index) => (
					<FixCard key={index} fix={fix} layout={lesson.layout} />
				))}
			</TileGrid>
		</Section>
	);
};
