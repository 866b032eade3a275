import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { getManeuver } from "../../simulation";
import { customSpotDeleted, customSpotSaved } from "../../store/profileSlice";
import { selectCustomSpots } from "../../store/selectors";
import { MY_SPOT_ICON } from "../../theme/lessonIcons";
import { ITEM_GAP } from "../../theme/metrics";
import { AppText } from "../AppText";
import { ChoiceCard } from "../ChoiceCard";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { MySpotForm } from "./mySpot/MySpotForm";

/** The saved spots that suit the maneuver of `scenario`: gaps at the curb, or bays. `children` follow them. */
export const MySpotPicker = ({ scenario, hasLevels = true, onSelect, children }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { ids } = useServices();
	const { formatLength } = useUnitFormat();
	const [editedSpot, setEditedSpot] = useState(null);
	const isBay = getManeuver(scenario.maneuverId).siteType === "lot";
	const spots = useSelector(selectCustomSpots).filter((spot) => "aisleMm" in spot === isBay);

	const formatSize = ({ lengthMm, widthMm, aisleMm }) =>
		isBay
			? t("setup.bayMeasure", {
					width: formatLength(widthMm / 1000),
					aisle: formatLength(aisleMm / 1000),
				})
			: formatLength(lengthMm / 1000);

	const handleSave = (spot) => {
		dispatch(customSpotSaved(spot));
		onSelect(spot.id);
		setEditedSpot(null);
	};

	const handleDelete = () => {
		dispatch(customSpotDeleted(editedSpot.id));
		setEditedSpot(null);
	};

	return (
		<Section title={t("names.mySpot")}>
			{spots.map((spot) => (
				<View key={spot.id} style={styles.row}>
					<ChoiceCard
						icon={MY_SPOT_ICON}
						title={spot.name}
						description={formatSize(spot)}
						isSelected={spot.id === scenario.customSpot?.id}
						onPress={() => onSelect(spot.id)}
						style={styles.card}
					/>
					<IconButton
						icon="create-outline"
						tone="action"
						label={t("mySpot.edit", { name: spot.name })}
						onPress={() => setEditedSpot(spot)}
					/>
				</View>
			))}
			{children}
			{hasLevels && scenario.customSpot && (
				<AppText variant="secondary">{t("mySpot.noUnlock")}</AppText>
			)}
			<Panel
				aria-label={t("mySpot.add")}
				onPress={() => setEditedSpot({ id: ids.createId() })}
				style={styles.addCard}
			>
				<ListRow
					icon="add"
					title={t("mySpot.add")}
					titleColor="actionText"
					description={t("mySpot.addDescription")}
				/>
			</Panel>
			{editedSpot && (
				<MySpotForm
					spot={editedSpot}
					scenario={scenario}
					isBay={isBay}
					onSave={handleSave}
					onDelete={handleDelete}
					onClose={() => setEditedSpot(null)}
				/>
			)}
		</Section>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: ITEM_GAP },
	card: { flex: 1 },
	addCard: { paddingHorizontal: 12, paddingVertical: 10 },
});
