import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CREDITS from "../assets/data/credits.json";
import { AppText } from "../components/AppText";
import { Notice } from "../components/Notice";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";

/** License notices keep their original wording in every language. */
export const CreditsScreen = () => {
	const { t } = useTranslation();

	return (
		<ScreenLayout title={t("settings.credits.title")}>
			<Notice message={t("credits.accuracy")} />
			{Object.entries(CREDITS).map(([sectionName, sources]) => (
				<Section key={sectionName} title={t(`credits.section.${sectionName}`)}>
					<RowGroup>
						{Object.entries(sources).map(([sourceName, paragraphs]) => (
							<View key={sourceName} style={styles.source}>
								<AppText variant="bodyStrong">{t(`credits.source.${sourceName}`)}</AppText>
								{paragraphs.map((paragraph) => (
									<AppText key={paragraph} variant="secondary" selectable>
										{paragraph}
									</AppText>
								))}
							</View>
						))}
					</RowGroup>
				</Section>
			))}
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	source: { gap: 6 },
});
