import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CUSTOM_SPOT_ENDS } from "../../../simulation";
import { BAY_SIDE_RECORDS } from "../../../simulation/layout/parkingLot";
import { AppText } from "../../AppText";
import { ChoiceChips } from "../../ChoiceChips";
import { TextField } from "../../TextField";
import { BAY_SIDE_NAMES } from "./useSpotFields";

/** The inputs of a gap or a bay. `spotFields` is the result of useSpotFields. */
export const SpotInputs = ({ isBay, spotFields: { fields, choices, setChoice } }) => {
	const { t } = useTranslation();

	const renderLength = (key) => (
		<TextField
			{...fields[key].inputProps}
			label={t(`mySpot.field.${key}`)}
			onBlur={fields[key].isEmpty ? undefined : fields[key].validate}
		/>
	);
	const renderChoice = (key, values, getLabel = (value) => t(`mySpot.boundary.${value}`)) => (
		<View style={styles.choice}>
			<AppText variant="secondaryStrong">{t(`mySpot.field.${key}`)}</AppText>
			<ChoiceChips
				label={t(`mySpot.field.${key}`)}
				options={values.map((value) => ({ value, label: getLabel(value) }))}
				value={choices[key]}
				onChange={(value) => setChoice(key, value)}
			/>
		</View>
	);

	if (!isBay) {
		return (
			<>
				{renderLength("lengthMm")}
				{renderChoice("frontEnd", CUSTOM_SPOT_ENDS)}
				{renderChoice("rearEnd", CUSTOM_SPOT_ENDS)}
			</>
		);
	}
	return (
		<>
			{renderLength("widthMm")}
			{renderLength("depthMm")}
			{renderLength("aisleMm")}
			{BAY_SIDE_NAMES.map((side) => (
				<Fragment key={side}>
					{renderChoice(`${side}Side`, Object.keys(BAY_SIDE_RECORDS))}
					{choices[`${side}Side`] === "pillar" && renderLength(`${side}PillarMm`)}
				</Fragment>
			))}
			{renderChoice("isGarage", [false, true], (isGarage) =>
				t(isGarage ? "names.setting.garage" : "mySpot.outdoors"),
			)}
		</>
	);
};

const styles = StyleSheet.create({
	choice: { gap: 6 },
});
