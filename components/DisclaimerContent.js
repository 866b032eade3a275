import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../theme/metrics";
import { ListRow } from "./ListRow";

const STATEMENTS = [
	{ key: "aid", icon: "school-outline", tone: "action" },
	{ key: "awareness", icon: "eye-outline", tone: "warning" },
	{ key: "speed", icon: "speedometer-outline", tone: "success" },
];

export const DisclaimerContent = () => {
	const { t } = useTranslation();

	return (
		<View style={styles.list}>
			{STATEMENTS.map(({ key, icon, tone }) => (
				<ListRow
					key={key}
					icon={icon}
					tone={tone}
					title={t(`disclaimer.${key}.title`)}
					description={t(`disclaimer.${key}.description`)}
				/>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	list: { gap: GUTTER },
});
