import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../theme/metrics";
import { ChoiceCard } from "./ChoiceCard";
import { LinkRow } from "./LinkRow";
import { ModalPanel } from "./ModalPanel";

/**
 * A row that shows the selected one of `options` and opens a sheet of all. An option is
 * `{ value, label }`, with an optional `icon` and `description`.
 */
export const ChoiceRow = ({ options, value, onChange, ...rowProps }) => {
	const [isOpen, setIsOpen] = useState(false);
	const selectedOption = options.find((option) => option.value === value);

	const handleSelect = (option) => {
		setIsOpen(false);
		onChange(option.value);
	};

	return (
		<>
			<LinkRow
				icon={selectedOption.icon}
				{...rowProps}
				description={selectedOption.label}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ModalPanel title={rowProps.title} placement="bottom" onClose={() => setIsOpen(false)}>
					<View role="radiogroup" aria-label={rowProps.title} style={styles.options}>
						{options.map((option) => (
							<ChoiceCard
								key={option.label}
								icon={option.icon}
								title={option.label}
								description={option.description}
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
