import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { ButtonRow } from "../components/ButtonRow";
import { LinkRow } from "../components/LinkRow";
import { RowGroup } from "../components/RowGroup";
import { LessonPreview } from "../components/setup/LessonPreview";
import { LevelPicker } from "../components/setup/LevelPicker";
import { PreviewLayout } from "../components/setup/PreviewLayout";
import { SpotSizePicker } from "../components/setup/SpotSizePicker";
import { VariantPicker } from "../components/setup/VariantPicker";
import { useScenePreload } from "../components/preload/useScenePreload";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useDeferredLesson } from "../hooks/useDeferredLesson";
import { useLessonNames } from "../hooks/useLessonNames";
import { useWindowClass } from "../hooks/useWindowClass";
import { getManeuver } from "../simulation/maneuvers";
import { findSmallestWitness } from "../simulation/routines/witness";
import { scenarioChosen } from "../store/profileSlice";
import {
	selectDefaultSide,
	selectScenarioDefaults,
	selectUnlockedLevels,
} from "../store/selectors";
import { getFirstVariant, getVariants } from "../utils/variants";

export const ManeuverDetailScreen = ({ navigation, route }) => {
	const { family } = route.params;
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { getFamilyTitle } = useLessonNames();
	const { isWide, isLandscapePhone } = useWindowClass();
	const { maneuverId: lastManeuverId, spotSize } = useSelector(selectScenarioDefaults);
	const defaultSide = useSelector(selectDefaultSide);
	const defaultVariant =
		getVariants(family).find(({ id }) => id === lastManeuverId) ??
		getFirstVariant(family, defaultSide);
	const [maneuverId, setManeuverId] = useState(route.params.maneuverId ?? defaultVariant.id);
	const [chosenLevel, setChosenLevel] = useState(null);
	const unlockedLevels = useSelector((state) => selectUnlockedLevels(state, maneuverId));
	const scenario = useBasicScenario({ maneuverId, spotSize });
	const lesson = useDeferredLesson(scenario);
	const { hasGapDrill } = getManeuver(maneuverId);
	// The gap drill starts with the search for the smallest gap, which is cached.
	useScenePreload(lesson, { createNextTask: hasGapDrill ? findSmallestWitness : null });

	const level = unlockedLevels.includes(chosenLevel) ? chosenLevel : unlockedLevels.at(-1);
	const isFooterOneRow = isWide || isLandscapePhone;

	const handleVariantChange = (variantId) => {
		setManeuverId(variantId);
		dispatch(scenarioChosen({ maneuverId: variantId }));
	};

	const driveButton = (
		<ActionButton
			label={t("names.takeTheWheel")}
			onPress={() => navigation.navigate("ScenarioSetup", { maneuverId, spotSize, level })}
		/>
	);

	return (
		<PreviewLayout
			title={getFamilyTitle(family)}
			subtitle={t(`names.familyDescription.${family}`)}
			preview={<LessonPreview lesson={lesson} />}
			footer={
				<>
					<ButtonRow>
						<ActionButton
							variant="secondary"
							label={t("names.demo")}
							onPress={() => navigation.navigate("Demo", { scenario, level })}
						/>
						<ActionButton
							variant="secondary"
							label={t("names.toyCar")}
							onPress={() => navigation.navigate("ToyCar", { maneuverId, spotSize })}
						/>
						{isFooterOneRow && driveButton}
					</ButtonRow>
					{!isFooterOneRow && driveButton}
				</>
			}
		>
			<VariantPicker maneuverId={maneuverId} onChange={handleVariantChange} />
			<SpotSizePicker
				value={spotSize}
				onChange={(size) => dispatch(scenarioChosen({ spotSize: size }))}
			/>
			<LevelPicker maneuverId={maneuverId} value={level} onChange={setChosenLevel} />
			<RowGroup>
				<LinkRow
					icon="list-outline"
					title={t("routine.title")}
					description={t("routine.entryDescription")}
					onPress={() => navigation.navigate("MyRoutine", { maneuverId, spotSize })}
				/>
				{hasGapDrill && (
					<LinkRow
						icon="resize-outline"
						title={t("gapDrill.title")}
						description={t("gapDrill.entryDescription")}
						onPress={() => navigation.navigate("GapDrill", { maneuverId })}
					/>
				)}
			</RowGroup>
		</PreviewLayout>
	);
};
