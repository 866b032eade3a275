import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { Notice } from "../Notice";
import { Panel } from "../Panel";
import { Section } from "../Section";

/** Says what the list below holds. Without a real match, the custom car comes first. */
export const CarSearchSummary = ({ results, onAddCustomCar }) => {
	const { t } = useTranslation();
	const { cars, hasMatches, missingBodyType } = results;

	if (hasMatches) {
		return (
			<>
				{missingBodyType && (
					<Notice
						message={t("myCar.missingBodyType", {
							bodyType: t(`myCar.bodyType.${missingBodyType}`),
						})}
					/>
				)}
				<AppText variant="label" accessibilityLiveRegion="polite">
					{t("myCar.resultCount", { count: cars.length })}
				</AppText>
			</>
		);
	}

	if (cars.length === 0) {
		return (
			<EmptyState
				icon="search-outline"
				title={t("myCar.noMatchTitle")}
				message={t("myCar.noMatchMessage")}
				actionLabel={t("myCar.addCustom")}
				onAction={onAddCustomCar}
			/>
		);
	}

	return (
		<>
			<Panel style={styles.panel}>
				<AppText variant="section" accessibilityLiveRegion="polite">
					{t("myCar.notListedTitle")}
				</AppText>
				<AppText color="secondaryText">{t("myCar.notListedMessage")}</AppText>
				<ActionButton label={t("myCar.addCustom")} onPress={onAddCustomCar} style={styles.action} />
			</Panel>
			<Section title={t("myCar.nearMatchTitle")} />
		</>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 4 },
	action: { marginTop: 10 },
});
