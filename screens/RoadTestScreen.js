import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { ButtonRow } from "../components/ButtonRow";
import { SeatRow } from "../components/mySeat/SeatRow";
import { Notice } from "../components/Notice";
import { RoadTestPreview } from "../components/roadTest/RoadTestPreview";
import { RoadTestRules } from "../components/roadTest/RoadTestRules";
import { TaskPicker } from "../components/roadTest/TaskPicker";
import { TestCenterRow } from "../components/roadTest/TestCenterRow";
import { RowGroup } from "../components/RowGroup";
import { AidRow } from "../components/setup/AidRow";
import { PreviewLayout } from "../components/setup/PreviewLayout";
import { useLessonPreload } from "../components/preload/useLessonPreload";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useDeferredLesson } from "../hooks/useDeferredLesson";
import { useWindowClass } from "../hooks/useWindowClass";
import { getRoadTest, listRoadTestManeuvers, ROAD_TEST_SPOT_SIZE } from "../simulation/roadTests";
import { scenarioChosen } from "../store/profileSlice";
import { selectFirstManeuverId, selectProfile, selectSeat } from "../store/selectors";

export const RoadTestScreen = ({ navigation, route }) => {
	const { roadTestId } = route.params;
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { isWide, isLandscapePhone } = useWindowClass();
	const roadTest = getRoadTest(roadTestId);
	const maneuvers = listRoadTestManeuvers(roadTest);
	const firstManeuverId = useSelector(selectFirstManeuverId);
	const [maneuver, setManeuver] = useState(
		maneuvers.find(({ id }) => id === firstManeuverId) ?? maneuvers[0],
	);
	const testCenter = useSelector((state) => selectProfile(state).testCenter);
	const { wheelSide } = useSelector(selectSeat);
	// The region's cars have the wheel on the other side. The row stays once the seat is changed.
	const [hasSeatRow] = useState(wheelSide === roadTest.trafficSide);
	const basicScenario = useBasicScenario({
		maneuverId: maneuver.id,
		spotSize: ROAD_TEST_SPOT_SIZE,
	});
	const scenario = useMemo(
		() => ({ ...basicScenario, roadTestId, testCenter }),
		[basicScenario, roadTestId, testCenter],
	);
	const lesson = useDeferredLesson(scenario);
	useLessonPreload({ scenario: lesson?.plan ? lesson.scenario : null, level: "test" });
	const isFooterOneRow = isWide || isLandscapePhone;

	const renderButton = (label, routeName, level) => (
		<ActionButton
			variant={level === "test" ? "primary" : "secondary"}
			label={label}
			disabled={lesson?.plan === null}
			onPress={() => navigation.navigate(routeName, { scenario, level })}
		/>
	);
	const startButton = renderButton(t("roadTest.start"), "Simulator", "test");

	return (
		<PreviewLayout
			title={t(`roadTest.name.${roadTestId}`)}
			subtitle={t("roadTest.subtitle")}
			preview={<RoadTestPreview lesson={lesson} />}
			footer={
				<>
					<ButtonRow>
						{renderButton(t("names.demo"), "Demo", "guided")}
						{renderButton(t("names.level.guided"), "Simulator", "guided")}
						{isFooterOneRow && startButton}
					</ButtonRow>
					{!isFooterOneRow && startButton}
				</>
			}
		>
			{roadTest.defaultTestCenter && (
				<TestCenterRow defaultTestCenter={roadTest.defaultTestCenter} />
			)}
			<TaskPicker maneuvers={maneuvers} value={maneuver} onChange={setManeuver} />
			<RowGroup>
				{hasSeatRow && <SeatRow />}
				<AidRow value={scenario.aid} onChange={(aid) => dispatch(scenarioChosen({ aid }))} />
			</RowGroup>
			<Notice message={t("roadTest.disclaimer")} />
			{lesson && <RoadTestRules roadTest={roadTest} layout={lesson.layout} />}
		</PreviewLayout>
	);
};
