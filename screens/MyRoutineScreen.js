import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ContentColumn } from "../components/ContentColumn";
import { FixList } from "../components/routine/FixList";
import { InCarGate } from "../components/routine/InCarGate";
import { RoutineStep } from "../components/routine/RoutineStep";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useLesson } from "../hooks/useLesson";
import { useLessonNames } from "../hooks/useLessonNames";
import { GUTTER } from "../theme/metrics";

/** `opensAtFixes` scrolls past the steps. */
export const MyRoutineScreen = ({ route }) => {
	const { maneuverId, spotSize, isInCar, opensAtFixes } = route.params;
	const { t } = useTranslation();
	const { getVariantName, getSpotName } = useLessonNames();
	const lesson = useLesson(useBasicScenario({ maneuverId, spotSize }));
	const scrollViewRef = useRef(null);

	const scrollToFixes = ({ nativeEvent }) =>
		scrollViewRef.current.scrollTo({ y: nativeEvent.layout.y - GUTTER, animated: false });

	return (
		<ScreenLayout
			title={t("routine.title")}
			subtitle={`${getVariantName(maneuverId)} · ${getSpotName(lesson.scenario)}`}
			isScrollable={false}
		>
			<InCarGate isInCar={isInCar}>
				<ScrollView ref={scrollViewRef} tabIndex={0}>
					<ContentColumn style={styles.content}>
						<RowGroup>
							{lesson.plan.steps.map((step) => (
								<RoutineStep key={step.index} lesson={lesson} step={step} />
							))}
						</RowGroup>
						<View onLayout={opensAtFixes ? scrollToFixes : undefined}>
							<FixList lesson={lesson} />
						</View>
					</ContentColumn>
				</ScrollView>
			</InCarGate>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	content: { gap: GUTTER, paddingVertical: GUTTER },
});
