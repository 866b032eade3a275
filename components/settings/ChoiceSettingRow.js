import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../../theme/metrics";
import { ChoiceCard } from "../ChoiceCard";
import { LinkRow } from "../LinkRow";
import { ModalPanel } from "../ModalPanel";

/** A row that shows the selected one of `options` (`[{ value, label }]`) and opens a sheet of all. */
export const ChoiceSettingRow = ({ options, value, onChange, ...rowProps }) => {
	const [isOpen, setIsOpen] = useState(false);

	const handleSelect = (option) => {
		setIsOpen(false);
		onChange(option.value);
	};

	return (
		<>
			<LinkRow
				{...rowProps}
				description={options.find((option) => option.value === value).label}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ModalPanel title={rowProps.title} placement="bottom" onClose={() => setIsOpen(false)}>
					<View role="radiogroup" aria-label={rowProps.title} style={styles.options}>
						{options.map((option) => (
							<ChoiceCard
								key={option.label}
								title={option.label}
								isSelected={option.value === value}
								onPress={() => handleSelect(option)}
							/>
						))}
					</View>
				</ModalPanel>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	options: { gap: ITEM_GAP },
});
