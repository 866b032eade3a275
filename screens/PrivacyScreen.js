import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText";
import { ListRow } from "../components/ListRow";
import { Notice } from "../components/Notice";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";

/** The icon of each topic by section. Both names are keys under `privacy` in the translations. */
const SECTIONS = {
	device: {
		tone: "action",
		icons: {
			storage: "phone-portrait-outline",
			camera: "camera-outline",
			location: "speedometer-outline",
		},
	},
	transfer: {
		tone: "warning",
		icons: {
			crashReports: "bug-outline",
			speech: "mic-outline",
			backup: "cloud-outline",
			rating: "star-outline",
		},
	},
	control: { tone: "success", icons: { erase: "trash-outline", contact: "mail-outline" } },
};

export const PrivacyScreen = () => {
	const { t } = useTranslation();

	return (
		<ScreenLayout title={t("settings.privacyPolicy.title")}>
			<Notice tone="success" message={t("privacy.summary")} />
			{Object.entries(SECTIONS).map(([sectionName, { tone, icons }]) => (
				<Section key={sectionName} title={t(`privacy.section.${sectionName}`)}>
					<RowGroup>
						{Object.entries(icons).map(([topicName, icon]) => (
							// The screen has no control through which a keyboard could scroll it.
							<View key={topicName} tabIndex={0} style={styles.topic}>
								<ListRow icon={icon} tone={tone} title={t(`privacy.topic.${topicName}.title`)} />
								<AppText color="secondaryText" selectable>
									{t(`privacy.topic.${topicName}.text`)}
								</AppText>
							</View>
						))}
					</RowGroup>
				</Section>
			))}
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	topic: { gap: 8, paddingBottom: 4 },
});
