import { StyleSheet } from "react-native";
import { listMovements } from "../../simulation/rules/moves";
import { useTranslation } from "react-i18next";
import { PlanDiagram } from "../diagrams/PlanDiagram";
import { Notice } from "../Notice";
import { Panel } from "../Panel";

/** Returns the key of the reason why a test center's figures do not suit the car, or null. */
const findMismatchKey = ({ layout, plan }) => {
	if (!plan) return "roadTest.center.tooSmall";
	const isOverLimit = listMovements({ layout, ...plan }).length > layout.ruleSet.movements?.max;
	return isOverLimit ? "roadTest.center.tooFewMovements" : null;
};

/** The site of a road test with its ideal path. `lesson` is null while it is being planned. */
export const RoadTestPreview = ({ lesson }) => {
	const { t } = useTranslation();
	const mismatchKey = lesson && findMismatchKey(lesson);

	return (
		<Panel style={styles.panel}>
			<PlanDiagram isAnimated lesson={lesson} label={t("setup.preview")} style={styles.diagram} />
			{mismatchKey && <Notice tone={lesson.plan ? "warning" : "error"} message={t(mismatchKey)} />}
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 6, padding: 6 },
	diagram: { height: 150 },
});
