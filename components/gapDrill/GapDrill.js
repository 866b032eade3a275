import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { ScreenLayout } from "../ScreenLayout";
import { GapQuestion } from "./GapQuestion";
import { GapScore } from "./GapScore";
import { useGapDrill } from "./useGapDrill";

/** One run of the drill along the GapStreet `street`, from the example to the score. */
export const GapDrill = ({ street, subtitle, onRepeat, onDone }) => {
	const { t } = useTranslation();
	const drill = useGapDrill(street);
	const isFinished = drill.phase === "finished";

	return (
		<ScreenLayout
			title={t("gapDrill.title")}
			subtitle={subtitle}
			isScrollable={isFinished}
			footer={
				isFinished && (
					<ButtonRow>
						<ActionButton variant="secondary" label={t("drill.repeat")} onPress={onRepeat} />
						<ActionButton label={t("common.done")} onPress={onDone} />
					</ButtonRow>
				)
			}
		>
			{isFinished ? (
				<GapScore street={street} answers={drill.answers} />
			) : (
				<GapQuestion street={street} drill={drill} />
			)}
		</ScreenLayout>
	);
};
