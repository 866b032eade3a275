import { memo, useMemo } from "react";
import { useDeferredLesson } from "../../hooks/useDeferredLesson";
import { DEFAULT_SCENARIO } from "../../simulation";
import { PlanDiagram } from "./PlanDiagram";

/** A decorative thumbnail of a variant's plan for the active car. */
export const FamilyDiagram = memo(function FamilyDiagram({ maneuverId, style }) {
	const scenario = useMemo(() => ({ ...DEFAULT_SCENARIO, maneuverId }), [maneuverId]);

	return <PlanDiagram lesson={useDeferredLesson(scenario)} style={style} />;
});
