import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import CREDITS from "../assets/data/credits.json";
import { ActionButton } from "../components/ActionButton";
import { AppText } from "../components/AppText";
import { Notice } from "../components/Notice";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { useSnackbar } from "../context/SnackbarContext";

/** License notices keep their original wording in every language. */
export const CreditsScreen = () => {
	const { t } = useTranslation();
	const showSnackbar = useSnackbar();

	return (
		<ScreenLayout title={t("settings.credits.title")}>
			<Notice message={t("credits.accuracy")} />
			{Object.entries(CREDITS).map(([sectionName, sources]) => (
				<Section key={sectionName} title={t(`credits.section.${sectionName}`)}>
					<RowGroup>
						{Object.entries(sources).map(([sourceName, { paragraphs, licenseUrl }]) => (
							<View key={sourceName} style={styles.source}>
								<AppText variant="bodyStrong">{t(`credits.source.${sourceName}`)}</AppText>
								{paragraphs.map((paragraph) => (
									<AppText key={paragraph} variant="secondary" selectable>
										{paragraph}
									</AppText>
								))}
								{licenseUrl && (
									<ActionButton
										role="link"
										variant="secondary"
										icon="open-outline"
										label={t("credits.readLicense")}
										// Without a browser, the address itself is shown.
										onPress={() =>
											Linking.openURL(licenseUrl).catch(() => showSnackbar(licenseUrl, "error"))
										}
									/>
								)}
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
