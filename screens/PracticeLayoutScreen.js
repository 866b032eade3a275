import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { describeMarkerSetup, describeSupervision } from "../captions/practiceLayoutText";
import { ChoiceRow } from "../components/ChoiceRow";
import { InCarScreenLayout } from "../components/inCar/InCarScreenLayout";
import { InstructionList } from "../components/inCar/InstructionList";
import { MarkerDiagram } from "../components/inCar/MarkerDiagram";
import { Notice } from "../components/Notice";
import { RowGroup } from "../components/RowGroup";
import { useUnitFormat } from "../hooks/useUnitFormat";
import { buildScenarioLayout, DEFAULT_SCENARIO } from "../simulation";
import { getPracticeMarkers } from "../simulation/layout/practiceMarkers";
import { getRoadTestTask, listRoadTestManeuvers, ROAD_TESTS } from "../simulation/roadTests";
import { selectActiveCar, selectProfile } from "../store/selectors";

const SPOT_SIZE = "roomy";
const ROW_ICONS = {
	length: "resize-outline",
	width: "swap-horizontal",
	room: "expand-outline",
	markers: "flag-outline",
	safety: "shield-checkmark-outline",
	mirror: "car-outline",
	speed: "speedometer-outline",
	looks: "eye-outline",
	corners: "warning-outline",
	result: "checkmark-done",
};

const addIcons = (rows) => rows.map(({ name, ...row }) => ({ ...row, icon: ROW_ICONS[name] }));

/** Where to put four markers in an empty lot, and what the supervising driver watches. */
export const PracticeLayoutScreen = ({ route }) => {
	const { maneuverId } = route.params;
	const { t } = useTranslation();
	const format = { t, ...useUnitFormat() };
	const car = useSelector(selectActiveCar);
	const testCenter = useSelector((state) => selectProfile(state).testCenter);
	const [roadTestId, setRoadTestId] = useState(null);
	const scenario = { ...DEFAULT_SCENARIO, maneuverId, spotSize: SPOT_SIZE, roadTestId, testCenter };
	const layout = buildScenarioLayout(scenario, car);
	const markers = getPracticeMarkers(layout);
	const roadTestOptions = ROAD_TESTS.filter((roadTest) =>
		listRoadTestManeuvers(roadTest).some(({ id }) => id === maneuverId),
	).map(({ id }) => ({
		value: id,
		label: t(`roadTest.name.${id}`),
	}));

	return (
		<InCarScreenLayout
			title={t("practiceLayout.title")}
			maneuverId={maneuverId}
			preview={<MarkerDiagram layout={layout} points={markers.points} />}
		>
			{roadTestOptions.length > 0 && (
				<RowGroup>
					<ChoiceRow
						icon="clipboard-outline"
						title={t("practiceLayout.size")}
						options={[{ value: null, label: t(`names.spot.${SPOT_SIZE}`) }, ...roadTestOptions]}
						value={roadTestId}
						onChange={setRoadTestId}
					/>
				</RowGroup>
			)}
			{roadTestId && getRoadTestTask(scenario).site.isAssumed && (
				<Notice message={t("practiceLayout.assumed")} />
			)}
			<InstructionList
				title={t("practiceLayout.setUp")}
				rows={addIcons(describeMarkerSetup(layout, markers.box, format))}
			/>
			<InstructionList
				title={t("practiceLayout.watch.title")}
				rows={addIcons(describeSupervision(layout, format))}
			/>
		</InCarScreenLayout>
	);
};
