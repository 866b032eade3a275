import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActionButton } from "../components/ActionButton";
import { ButtonRow } from "../components/ButtonRow";
import { ContentColumn } from "../components/ContentColumn";
import { FixList } from "../components/routine/FixList";
import { RoutineScreenLayout } from "../components/routine/RoutineScreenLayout";
import { StepList } from "../components/routine/StepList";
import { useSpotLesson } from "../hooks/useSpotLesson";
import { GUTTER } from "../theme/metrics";

/**
 * The route has the parameters of useSpotLesson. `opensAtFixes` scrolls past the steps, and
 * `nextDrive` holds the Simulator's parameters for a button that leads there.
 */
export const MyRoutineScreen = ({ navigation, route }) => {
	const { isInCar, opensAtFixes, nextDrive } = route.params;
	const { t } = useTranslation();
	const lesson = useSpotLesson(route.params);
	const scrollViewRef = useRef(null);

	const scrollToFixes = ({ nativeEvent }) =>
		scrollViewRef.current.scrollTo({ y: nativeEvent.layout.y - GUTTER, animated: false });

	return (
		<RoutineScreenLayout
			title={t("routine.title")}
			scenario={lesson.scenario}
			isInCar={isInCar}
			isScrollable={false}
			footer={
				<ButtonRow>
					<ActionButton
						variant={nextDrive ? "secondary" : "primary"}
						label={t("drill.title")}
						disabled={!lesson.plan.steps.some(({ isTurn }) => isTurn)}
						onPress={() => navigation.navigate("RecallDrill", route.params)}
					/>
					{nextDrive && (
						<ActionButton
							label={t("names.takeTheWheel")}
							onPress={() => navigation.replace("Simulator", nextDrive)}
						/>
					)}
				</ButtonRow>
			}
		>
			<ScrollView ref={scrollViewRef} tabIndex={0}>
				<ContentColumn collapsable={false} style={styles.content}>
					<StepList lesson={lesson} />
					<View onLayout={opensAtFixes ? scrollToFixes : undefined}>
						<FixList lesson={lesson} />
					</View>
				</ContentColumn>
			</ScrollView>
		</RoutineScreenLayout>
	);
};

const styles = StyleSheet.create({
	content: { gap: GUTTER, paddingVertical: GUTTER },
});
