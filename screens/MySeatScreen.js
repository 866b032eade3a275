import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { AppText } from "../components/AppText";
import { ChoiceChips } from "../components/ChoiceChips";
import { SeatDiagram } from "../components/mySeat/SeatDiagram";
import { StepSelector } from "../components/mySeat/StepSelector";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { SwitchRow } from "../components/SwitchRow";
import { useWindowClass } from "../hooks/useWindowClass";
import { SEAT_STEPS, WHEEL_SIDES } from "../simulation/scenario";
import { seatChanged } from "../store/profileSlice";
import { selectActiveCar, selectSeat } from "../store/selectors";
import { GUTTER, ITEM_GAP } from "../theme/metrics";

export const MySeatScreen = () => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { isWide } = useWindowClass();
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);

	const getValueProps = (name) => ({
		value: seat[name],
		onChange: (value) => dispatch(seatChanged({ [name]: value })),
	});

	return (
		<ScreenLayout title={t("mySeat.title")} subtitle={t("mySeat.subtitle")}>
			<View style={[styles.columns, isWide && styles.wideColumns]}>
				<View style={[styles.diagram, isWide && styles.column]}>
					<SeatDiagram car={car} seat={seat} />
					<AppText variant="secondary">{t("mySeat.explanation")}</AppText>
				</View>
				<View style={isWide && styles.column}>
					<RowGroup>
						<View style={styles.wheelRow}>
							<AppText variant="bodyStrong">{t("mySeat.wheelSide")}</AppText>
							<ChoiceChips
								label={t("mySeat.wheelSide")}
								options={WHEEL_SIDES.map((value) => ({
									value,
									label: t(`names.side.${value}`),
								}))}
								{...getValueProps("wheelSide")}
							/>
						</View>
						{["heightStep", "positionStep"].map((name) => (
							<StepSelector
								key={name}
								title={t(`mySeat.${name}.title`)}
								options={SEAT_STEPS.map((value) => ({
									value,
									label: t(`mySeat.${name}.${value}`),
								}))}
								{...getValueProps(name)}
							/>
						))}
						<SwitchRow
							title={t("mySeat.mirrorTilt")}
							description={t("mySeat.mirrorTiltDescription")}
							{...getValueProps("isCurbMirrorTilted")}
						/>
					</RowGroup>
				</View>
			</View>
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	columns: { gap: GUTTER },
	wideColumns: { flexDirection: "row" },
	column: { flex: 1 },
	diagram: { gap: ITEM_GAP },
	wheelRow: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		gap: ITEM_GAP,
	},
});
