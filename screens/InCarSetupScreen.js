import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { ChoiceCard } from "../components/ChoiceCard";
import { SafetyCheckbox } from "../components/inCar/SafetyCheckbox";
import { VoiceSettings } from "../components/inCar/VoiceSettings";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { RadioSection } from "../components/setup/RadioSection";
import { SpotSizePicker } from "../components/setup/SpotSizePicker";
import { VariantPicker } from "../components/setup/VariantPicker";
import { useLessonNames } from "../hooks/useLessonNames";
import { useWindowClass } from "../hooks/useWindowClass";
import { FAMILIES, getManeuver } from "../simulation/maneuvers";
import { profileChanged } from "../store/profileSlice";
import { selectProfile, selectScenarioDefaults } from "../store/selectors";
import { FAMILY_ICONS } from "../theme/lessonIcons";
import { GUTTER } from "../theme/metrics";
import { getFirstVariant } from "../utils/variants";

export const InCarSetupScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { getFamilyTitle } = useLessonNames();
	const { isWide } = useWindowClass();
	const dispatch = useDispatch();
	const defaults = useSelector(selectScenarioDefaults);
	const choices = useSelector((state) => selectProfile(state).inCarChoices);
	const { maneuverId, spotSize } = { ...defaults, ...choices };
	const [isSafetyConfirmed, setIsSafetyConfirmed] = useState(false);
	const maneuver = getManeuver(maneuverId);

	const saveChoices = (changes) =>
		dispatch(profileChanged({ inCarChoices: { maneuverId, spotSize, ...changes } }));

	const handleFamilyPress = (family) => {
		if (family === maneuver.family) return;
		saveChoices({ maneuverId: getFirstVariant(family, maneuver.side).id });
	};

	const handleStart = () => {
		// Every entry needs its own confirmation, and this screen stays mounted below the cards.
		setIsSafetyConfirmed(false);
		saveChoices();
		navigation.navigate("InCar", { maneuverId, spotSize });
	};

	return (
		<ScreenLayout
			title={t("inCar.title")}
			subtitle={t("inCar.intro")}
			footer={
				<View style={[styles.footer, isWide && styles.wideFooter]}>
					<SafetyCheckbox
						isChecked={isSafetyConfirmed}
						onChange={setIsSafetyConfirmed}
						style={isWide && styles.footerCell}
					/>
					<ActionButton
						label={t("inCar.start")}
						disabled={!isSafetyConfirmed}
						onPress={handleStart}
						style={isWide && styles.footerCell}
					/>
				</View>
			}
		>
			<RadioSection title={t("inCar.maneuver")} columnCount={isWide ? 2 : 1}>
				{FAMILIES.map((family) => (
					<ChoiceCard
						key={family}
						icon={FAMILY_ICONS[family]}
						title={getFamilyTitle(family)}
						description={t(`names.familyDescription.${family}`)}
						isSelected={family === maneuver.family}
						onPress={() => handleFamilyPress(family)}
						style={styles.familyCard}
					/>
				))}
			</RadioSection>
			<VariantPicker maneuverId={maneuverId} onChange={(id) => saveChoices({ maneuverId: id })} />
			<SpotSizePicker value={spotSize} onChange={(size) => saveChoices({ spotSize: size })} />
			<Section title={t("settings.section.voice")}>
				<VoiceSettings />
			</Section>
			<AppText variant="secondary">{t("inCar.speedCheck")}</AppText>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	familyCard: { flexGrow: 1, justifyContent: "center" },
	footer: { gap: 6 },
	wideFooter: { flexDirection: "row", gap: GUTTER },
	footerCell: { flex: 1 },
});
