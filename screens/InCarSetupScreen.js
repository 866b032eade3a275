import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ChoiceCard } from "../components/ChoiceCard";
import { InCarSpotPicker } from "../components/inCar/InCarSpotPicker";
import { SafetyCheckbox } from "../components/inCar/SafetyCheckbox";
import { VoiceRow } from "../components/inCar/VoiceRow";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { RadioSection } from "../components/setup/RadioSection";
import { SpotFitNotice } from "../components/setup/SpotFitNotice";
import { useScenePreload } from "../components/preload/useScenePreload";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useDeferredLesson } from "../hooks/useDeferredLesson";
import { useWindowClass } from "../hooks/useWindowClass";
import { useSpotAssessment } from "../hooks/useSpotAssessment";
import { profileChanged } from "../store/profileSlice";
import { selectCustomSpot, selectProfile, selectScenarioDefaults } from "../store/selectors";
import { GUTTER } from "../theme/metrics";

/** The icon of each screen that the safety checkbox leads to, by route name. */
const ACTIVITY_ICONS = {
	InCar: "albums-outline",
	FindPoints: "locate",
	MyRoutine: "list-outline",
	PracticeLayout: "people-outline",
};

export const InCarSetupScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { isWide, isLandscapePhone } = useWindowClass();
	const isFooterRow = isWide || isLandscapePhone;
	const dispatch = useDispatch();
	const defaults = useSelector(selectScenarioDefaults);
	const choices = useSelector((state) => selectProfile(state).inCarChoices);
	const { maneuverId, spotSize } = { ...defaults, ...choices };
	const customSpot = useSelector((state) => selectCustomSpot(state, choices.customSpotId));
	const [activity, setActivity] = useState("InCar");
	const [isSafetyConfirmed, setIsSafetyConfirmed] = useState(false);
	const basicScenario = useBasicScenario({ maneuverId, spotSize });
	const scenario = useMemo(() => ({ ...basicScenario, customSpot }), [basicScenario, customSpot]);
	const hasSpotChoice = activity !== "PracticeLayout";
	const { assessment, isPending } = useSpotAssessment(hasSpotChoice ? scenario : basicScenario);
	useScenePreload(useDeferredLesson(isPending || !hasSpotChoice ? null : scenario), {
		isDriven: false,
	});
	const isImpossible = assessment?.fit === null;
	const spot = { maneuverId, spotSize, customSpotId: customSpot?.id };

	const saveChoices = (changes) =>
		dispatch(profileChanged({ inCarChoices: { ...spot, ...changes } }));

	const handleStart = () => {
		// Every entry needs its own confirmation, and this screen stays mounted below the next one.
		setIsSafetyConfirmed(false);
		saveChoices();
		navigation.navigate(activity, { ...spot, isInCar: true });
	};

	return (
		<ScreenLayout
			title={t("inCar.title")}
			subtitle={t("inCar.intro")}
			footer={
				<>
					{isImpossible && <SpotFitNotice assessment={assessment} maxFontSizeMultiplier={1.3} />}
					<View style={[styles.footer, isFooterRow && styles.wideFooter]}>
						<SafetyCheckbox
							isChecked={isSafetyConfirmed}
							onChange={setIsSafetyConfirmed}
							style={isFooterRow && styles.footerCell}
						/>
						<ActionButton
							label={t("inCar.start")}
							disabled={!isSafetyConfirmed || isPending || isImpossible}
							onPress={handleStart}
							style={isFooterRow && styles.footerCell}
						/>
					</View>
				</>
			}
		>
			<InCarSpotPicker scenario={scenario} hasSpotChoice={hasSpotChoice} onChange={saveChoices} />
			<RadioSection title={t("inCar.activity.title")} columnCount={isWide ? 2 : 1}>
				{Object.entries(ACTIVITY_ICONS).map(([name, icon]) => (
					<ChoiceCard
						key={name}
						icon={icon}
						title={t(`inCar.activity.${name}.title`)}
						description={t(`inCar.activity.${name}.description`)}
						isSelected={name === activity}
						onPress={() => setActivity(name)}
						style={styles.activityCard}
					/>
				))}
			</RadioSection>
			<RowGroup>
				<VoiceRow />
			</RowGroup>
			<AppText variant="secondary">{t("inCar.speedCheck")}</AppText>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	activityCard: { flexGrow: 1, justifyContent: "center" },
	footer: { gap: 6 },
	wideFooter: { flexDirection: "row", gap: GUTTER },
	footerCell: { flex: 1 },
});
