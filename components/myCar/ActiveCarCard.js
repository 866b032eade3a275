import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCarDescription } from "./useCarDescription";
import { useCarName } from "../../hooks/useCarName";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { DEFAULT_CAR } from "../../catalog/cars";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { StatusBadge } from "../StatusBadge";
import { CarImage } from "./CarImage";

export const ActiveCarCard = ({ car, onEdit }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const { isNarrow } = useWindowClass();
	const carName = useCarName(car);
	const { generation } = useCarDescription(car);
	const isDefault = car.id === DEFAULT_CAR.id;
	const subtitle = isDefault ? t("myCar.defaultDescription") : generation;
	const figures = [
		{ label: t("myCar.length"), value: formatLength(car.lengthMm / 1000) },
		{ label: t("myCar.width"), value: formatLength(car.widthMm / 1000) },
		{ label: t("myCar.cameraShort"), value: t(car.hasCamera ? "common.yes" : "common.no") },
	];

	return (
		<Panel style={styles.card}>
			<View>
				<View style={[styles.titleRow, isNarrow && styles.stackedTitle]}>
					<AppText variant="section" style={styles.title}>
						{carName}
					</AppText>
					<StatusBadge tone="success" icon="checkmark-circle" label={t("myCar.active")} />
				</View>
				{subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
			</View>
			<CarImage car={car} />
			<View style={styles.figures}>
				{figures.map(({ label, value }) => (
					<View key={label} accessible style={styles.figure}>
						<AppText variant="label">{label}</AppText>
						<AppText variant="header">{value}</AppText>
					</View>
				))}
			</View>
			{!isDefault && (
				<ActionButton
					variant="secondary"
					icon="create-outline"
					label={t("myCar.edit")}
					onPress={onEdit}
				/>
			)}
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { gap: 12 },
	titleRow: { flexDirection: "row", alignItems: "center", gap: 8, marginBottom: 2 },
	stackedTitle: { flexDirection: "column-reverse", alignItems: "flex-start" },
	title: { flexGrow: 1, flexShrink: 1 },
	figures: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	figure: { flexGrow: 1, alignItems: "center" },
});
