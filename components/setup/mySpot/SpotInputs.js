import { Fragment, memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CUSTOM_SPOT_ENDS } from "../../../simulation";
import { BAY_SIDE_RECORDS } from "../../../simulation/layout/parkingLot";
import { AppText } from "../../AppText";
import { ChoiceChips } from "../../ChoiceChips";
import { TextField } from "../../TextField";
import { BAY_SIDE_NAMES } from "./useSpotFields";

const BAY_SIDES = Object.keys(BAY_SIDE_RECORDS);
const GARAGE_VALUES = [false, true];

const getLabelKey = (field, value) => {
	if (field !== "isGarage") return `mySpot.boundary.${value}`;
	return value ? "names.setting.garage" : "mySpot.outdoors";
};

/** Memoized, because its chips would be a large part of each keystroke's render. */
const SpotChoice = memo(function SpotChoice({ field, values, value, onChange }) {
	const { t } = useTranslation();

	return (
		<View style={styles.choice}>
			<AppText variant="secondaryStrong">{t(`mySpot.field.${field}`)}</AppText>
			<ChoiceChips
				label={t(`mySpot.field.${field}`)}
				options={values.map((option) => ({ value: option, label: t(getLabelKey(field, option)) }))}
				value={value}
				onChange={(option) => onChange(field, option)}
			/>
		</View>
	);
});

/** `field` is a result of useLengthField, which changes only with its own text. */
const SpotLength = memo(function SpotLength({ fieldKey, field }) {
	const { t } = useTranslation();

	return (
		<TextField
			{...field.inputProps}
			label={t(`mySpot.field.${fieldKey}`)}
			onBlur={field.handleBlur}
		/>
	);
});

/** The inputs of a gap or a bay. `spotFields` is the result of useSpotFields. */
export const SpotInputs = ({ isBay, spotFields: { fields, choices, setChoice } }) => {
	const renderLength = (key) => <SpotLength fieldKey={key} field={fields[key]} />;
	const renderChoice = (key, values) => (
		<SpotChoice field={key} values={values} value={choices[key]} onChange={setChoice} />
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
					{renderChoice(`${side}Side`, BAY_SIDES)}
					{choices[`${side}Side`] === "pillar" && renderLength(`${side}PillarMm`)}
				</Fragment>
			))}
			{renderChoice("isGarage", GARAGE_VALUES)}
		</>
	);
};

const styles = StyleSheet.create({
	choice: { gap: 6 },
});
