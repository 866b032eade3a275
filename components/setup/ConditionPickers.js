import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWindowClass } from "../../hooks/useWindowClass";
import {
	AIDS,
	getManeuver,
	isGarageScenario,
	listSettings,
	listSituations,
} from "../../simulation";
import { AID_ICONS, SETTING_ICONS, SITUATION_ICONS } from "../../theme/lessonIcons";
import { ChoiceCard } from "../ChoiceCard";
import { ChoiceChips } from "../ChoiceChips";
import { MenuTile } from "../MenuTile";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { SwitchRow } from "../SwitchRow";
import { RadioSection } from "./RadioSection";

const MIN_SETTING_TILE_WIDTH = 100;

/** The situation, setting, time, weather and aid of `scenario`. `onChange` gets the changed field. */
export const ConditionPickers = ({ scenario, onChange }) => {
	const { t } = useTranslation();
	const { scaledWidth, isWide, isLandscapePhone } = useWindowClass();
	const columnCount = isWide && !isLandscapePhone ? 2 : 1;
	// On a phone in landscape, the preview takes about half of the width.
	const columnWidth = isLandscapePhone ? scaledWidth / 2 : scaledWidth;
	const siteType = getManeuver(scenario.maneuverId).siteType;
	const descriptionGroups = scenario.customSpot ? ["mySpot", siteType] : [siteType];
	const settings = listSettings(scenario);
	// Every row has the same number of tiles.
	const settingColumnCount =
		[4, 3, 2].find(
			(count) => settings.length % count === 0 && count * MIN_SETTING_TILE_WIDTH <= columnWidth,
		) ?? 1;

	return (
		<>
			<RadioSection title={t("setup.situation")} columnCount={columnCount}>
				{listSituations(scenario).map((obstacle) => (
					<ChoiceCard
						key={obstacle}
						icon={SITUATION_ICONS[obstacle]}
						title={t(`names.situation.${obstacle}`)}
						description={t(
							descriptionGroups.map((group) => `setup.situationDescription.${group}.${obstacle}`),
						)}
						isSelected={obstacle === scenario.obstacle}
						onPress={() => onChange({ obstacle })}
					/>
				))}
			</RadioSection>
			{settings.length > 1 && (
				<RadioSection title={t("setup.setting")} columnCount={settingColumnCount}>
					{settings.map((setting) => (
						<MenuTile
							key={setting}
							role="radio"
							aria-checked={setting === scenario.setting}
							icon={SETTING_ICONS[setting]}
							label={t(`names.setting.${setting}`)}
							onPress={() => onChange({ setting })}
						/>
					))}
				</RadioSection>
			)}
			{!isGarageScenario(scenario) && (
				<Section title={t("setup.timeAndWeather")}>
					<ChoiceChips
						label={t("setup.time")}
						options={[
							{ value: false, label: t("setup.day") },
							{ value: true, label: t("setup.night") },
						]}
						value={scenario.night}
						onChange={(night) => onChange({ night })}
					/>
					<Panel style={styles.rainPanel}>
						<SwitchRow
							icon="rainy-outline"
							title={t("setup.rain")}
							description={t("setup.rainDescription")}
							value={scenario.rain}
							onChange={(rain) => onChange({ rain })}
						/>
					</Panel>
				</Section>
			)}
			<RadioSection title={t("setup.aid")} columnCount={columnCount}>
				{AIDS.map((aid) => (
					<ChoiceCard
						key={aid}
						icon={AID_ICONS[aid]}
						title={t(`names.aid.${aid}`)}
						description={t(`setup.aidDescription.${aid}`)}
						isSelected={aid === scenario.aid}
						onPress={() => onChange({ aid })}
					/>
				))}
			</RadioSection>
		</>
	);
};

const styles = StyleSheet.create({
	rainPanel: { paddingHorizontal: 12, paddingVertical: 10 },
});
