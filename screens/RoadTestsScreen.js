import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ChoiceCard } from "../components/ChoiceCard";
import { ScreenLayout } from "../components/ScreenLayout";
import { RadioSection } from "../components/setup/RadioSection";
import { useWindowClass } from "../hooks/useWindowClass";
import { sortRoadTests } from "../simulation/roadTests";
import { selectLastLesson, selectRegionCode } from "../store/selectors";
import { SITUATION_ICONS } from "../theme/lessonIcons";

/** By the type of the spot's rear end. */
const SITE_ICONS = {
	car: SITUATION_ICONS.none,
	cone: SITUATION_ICONS.cones,
	none: SITUATION_ICONS.singleCar,
};

export const RoadTestsScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { isWide } = useWindowClass();
	const roadTests = sortRoadTests(useSelector(selectRegionCode));
	const lastRoadTestId = useSelector((state) => selectLastLesson(state)?.scenario.roadTestId);
	const [roadTestId, setRoadTestId] = useState(lastRoadTestId ?? roadTests[0].id);

	return (
		<ScreenLayout
			title={t("roadTest.title")}
			subtitle={t("roadTest.tagline")}
			footer={
				<ActionButton
					label={t("common.next")}
					onPress={() => navigation.navigate("RoadTest", { roadTestId })}
				/>
			}
		>
			<AppText color="secondaryText">{t("roadTest.introduction")}</AppText>
			<RadioSection title={t("roadTest.question")} columnCount={isWide ? 2 : 1}>
				{roadTests.map(({ id, tasks }) => (
					<ChoiceCard
						key={id}
						icon={SITE_ICONS[tasks.street.site.ends?.rear ?? "car"]}
						title={t(`roadTest.name.${id}`)}
						description={t(`roadTest.summary.${id}`)}
						isSelected={id === roadTestId}
						onPress={() => setRoadTestId(id)}
					/>
				))}
			</RadioSection>
		</ScreenLayout>
	);
};
