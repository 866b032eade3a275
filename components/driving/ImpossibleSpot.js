import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useLessonNames } from "../../hooks/useLessonNames";
import { EmptyState } from "../EmptyState";
import { ScreenLayout } from "../ScreenLayout";

/** Replaces a lesson without a plan, such as a saved spot after a change to a larger car. */
export const ImpossibleSpot = ({ scenario, level }) => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { getSpotName } = useLessonNames();
	const { maneuverId, spotSize } = scenario;

	return (
		<ScreenLayout title={getSpotName(scenario)}>
			<EmptyState
				icon="resize"
				tone="warning"
				title={t("driving.impossibleSpot.title")}
				message={t("driving.impossibleSpot.message")}
				actionLabel={t("driving.impossibleSpot.action")}
				onAction={() => navigation.replace("ScenarioSetup", { maneuverId, spotSize, level })}
			/>
		</ScreenLayout>
	);
};
