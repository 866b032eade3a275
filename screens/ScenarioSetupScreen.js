import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { ButtonRow } from "../components/ButtonRow";
import { ConditionPickers } from "../components/setup/ConditionPickers";
import { LessonPreview } from "../components/setup/LessonPreview";
import { MySpotPicker } from "../components/setup/MySpotPicker";
import { PreviewLayout } from "../components/setup/PreviewLayout";
import { SpotFitNotice } from "../components/setup/SpotFitNotice";
import { SpotSizePicker } from "../components/setup/SpotSizePicker";
import { useLessonPreload } from "../components/preload/useLessonPreload";
import { useDeferredLesson } from "../hooks/useDeferredLesson";
import { useLessonNames } from "../hooks/useLessonNames";
import { useSpotAssessment } from "../hooks/useSpotAssessment";
import { hasSpotSize, resolveScenario } from "../simulation";
import { scenarioChosen } from "../store/profileSlice";
import { selectCustomSpot, selectScenarioDefaults } from "../store/selectors";

export const ScenarioSetupScreen = ({ navigation, route }) => {
	const { maneuverId, level } = route.params;
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { getVariantName, getLevelName } = useLessonNames();
	const lastChoices = useSelector(selectScenarioDefaults);
	const [spotSize, setSpotSize] = useState(route.params.spotSize);
	const [customSpotId, setCustomSpotId] = useState(null);
	const customSpot = useSelector((state) => selectCustomSpot(state, customSpotId));
	const scenario = useMemo(
		() =>
			resolveScenario({ ...lastChoices, maneuverId, spotSize, ...(customSpot && { customSpot }) }),
		[lastChoices, maneuverId, spotSize, customSpot],
	);
	const { assessment, isPending } = useSpotAssessment(scenario);
	// The assessment leaves its search in a cache, without which planning a small spot would block.
	const lesson = useDeferredLesson(isPending ? null : scenario);
	useLessonPreload({ scenario: lesson?.plan ? lesson.scenario : null, level });

	const isImpossible = lesson?.plan === null;

	const handleSpotSizeChange = (size) => {
		setSpotSize(size);
		setCustomSpotId(null);
		dispatch(scenarioChosen({ spotSize: size }));
	};

	return (
		<PreviewLayout
			title={t("setup.title")}
			subtitle={`${getVariantName(maneuverId)} · ${getLevelName(level)}`}
			preview={<LessonPreview lesson={lesson} hasConditions />}
			footer={
				<>
					{isImpossible && <SpotFitNotice assessment={assessment} maxFontSizeMultiplier={1.3} />}
					<ButtonRow>
						<ActionButton
							variant="secondary"
							label={t("names.demo")}
							disabled={isImpossible}
							onPress={() => navigation.navigate("Demo", { scenario, level })}
						/>
						<ActionButton
							label={t("setup.start")}
							disabled={isImpossible}
							onPress={() => navigation.navigate("Simulator", { scenario, level })}
						/>
					</ButtonRow>
				</>
			}
		>
			{hasSpotSize(scenario) && (
				<SpotSizePicker
					maneuverId={maneuverId}
					value={customSpot ? null : spotSize}
					onChange={handleSpotSizeChange}
				/>
			)}
			<MySpotPicker scenario={scenario} onSelect={setCustomSpotId}>
				{assessment?.fit && <SpotFitNotice assessment={assessment} />}
			</MySpotPicker>
			<ConditionPickers
				scenario={scenario}
				onChange={(choices) => dispatch(scenarioChosen(choices))}
			/>
		</PreviewLayout>
	);
};
