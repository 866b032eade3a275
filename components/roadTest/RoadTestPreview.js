import { StyleSheet } from "react-native";
import { describeSite } from "../../captions/roadTestText";
import { listMovements } from "../../simulation/rules/moves";
import { AppText } from "../AppText";
import { PlanDiagram } from "../diagrams/PlanDiagram";
import { Notice } from "../Notice";
import { Panel } from "../Panel";
import { useTextFormat } from "./useTextFormat";

/** Returns the key of the reason why a test center's figures do not suit the car, or null. */
const findMismatchKey = ({ layout, plan }) => {
	if (!plan) return "roadTest.center.tooSmall";
	const isOverLimit = listMovements({ layout, ...plan }).length > layout.ruleSet.movements?.max;
	return isOverLimit ? "roadTest.center.tooFewMovements" : null;
};

/** The site of a road test with its ideal path. `lesson` is null while it is being planned. */
export const RoadTestPreview = ({ lesson }) => {
	const format = useTextFormat();
	const { t } = format;
	const mismatchKey = lesson && findMismatchKey(lesson);

	return (
		<Panel style={styles.panel}>
			<PlanDiagram isAnimated lesson={lesson} label={t("setup.preview")} style={styles.diagram} />
			<AppText variant="secondaryStrong" style={styles.caption}>
				{lesson && describeSite(lesson.layout, format).text}
			</AppText>
			{mismatchKey && <Notice tone={lesson.plan ? "warning" : "error"} message={t(mismatchKey)} />}
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 6, padding: 6 },
	diagram: { height: 140 },
	caption: { minHeight: 22, paddingHorizontal: 8 },
});
