import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { AppText } from "../components/AppText";
import { ConfirmDialog } from "../components/ConfirmDialog";
import { DisclaimerContent } from "../components/DisclaimerContent";
import { LinkRow } from "../components/LinkRow";
import { ModalPanel } from "../components/ModalPanel";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { ChoiceRow } from "../components/ChoiceRow";
import { SETTINGS_SECTIONS } from "../components/settings/settingsSections";
import { SwitchRow } from "../components/SwitchRow";
import { useServices } from "../context/ServicesContext";
import { eraseAllData } from "../store/eraseAllData";
import { profileChanged } from "../store/profileSlice";
import { selectProfile, selectUnits } from "../store/selectors";

export const SettingsScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { appInfo } = useServices();
	const values = { ...useSelector(selectProfile), units: useSelector(selectUnits) };
	const [dialogName, setDialogName] = useState(null);

	const closeDialog = () => setDialogName(null);

	const handleErase = () => {
		closeDialog();
		dispatch(eraseAllData());
	};

	const renderRow = ({ name, rowType, route, getOptions, icon, tone, titleColor }) => {
		const rowProps = { icon, tone, titleColor, title: t(`settings.${name}.title`) };
		const valueProps = {
			value: values[name],
			onChange: (value) => dispatch(profileChanged({ [name]: value })),
		};
		if (rowType === "choice") {
			return <ChoiceRow key={name} {...rowProps} {...valueProps} options={getOptions(t)} />;
		}

		const description = t(`settings.${name}.description`);
		return rowType === "switch" ? (
			<SwitchRow key={name} {...rowProps} {...valueProps} description={description} />
		) : (
			<LinkRow
				key={name}
				{...rowProps}
				description={description}
				onPress={() => (route ? navigation.navigate(route) : setDialogName(name))}
			/>
		);
	};

	return (
		<ScreenLayout title={t("home.settings")}>
			{Object.entries(SETTINGS_SECTIONS).map(([sectionName, rows]) => (
				<Section key={sectionName} title={t(`settings.section.${sectionName}`)}>
					<RowGroup>{rows.map(renderRow)}</RowGroup>
					{rows
						.filter(({ hasFootnote }) => hasFootnote)
						.map(({ name }) => (
							<AppText key={name} variant="secondary">
								{t(`settings.${name}.footnote`)}
							</AppText>
						))}
				</Section>
			))}
			<View>
				<AppText variant="secondaryStrong" color="secondaryText" style={styles.footerText}>
					{t("settings.version", { version: appInfo.version })}
				</AppText>
				<AppText variant="secondary" style={styles.footerText}>
					{t("settings.privacy")}
				</AppText>
			</View>
			{dialogName === "disclaimer" && (
				<ModalPanel title={t("settings.disclaimer.title")} onClose={closeDialog}>
					<DisclaimerContent />
				</ModalPanel>
			)}
			{dialogName === "erase" && (
				<ConfirmDialog
					title={t("settings.erase.question")}
					message={t("settings.erase.message")}
					confirmLabel={t("settings.erase.confirm")}
					onConfirm={handleErase}
					onCancel={closeDialog}
				/>
			)}
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	footerText: { textAlign: "center" },
});
