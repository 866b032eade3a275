import { memo } from "react";
import { StyleSheet } from "react-native";
import { useCarDescription } from "./useCarDescription";
import { useCarName } from "../../hooks/useCarName";
import { DisclosureIcon } from "../DisclosureIcon";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";

export const CarListItem = memo(function CarListItem({ car, onSelect }) {
	const carName = useCarName(car);
	const { generation, size } = useCarDescription(car);
	const descriptionLines = [generation, size].filter(Boolean);

	return (
		<Panel
			aria-label={[carName, ...descriptionLines].join(", ")}
			onPress={() => onSelect(car)}
			style={styles.item}
		>
			<ListRow icon="car-outline" title={carName} description={descriptionLines.join("\n")}>
				<DisclosureIcon />
			</ListRow>
		</Panel>
	);
});

const styles = StyleSheet.create({
	item: { paddingHorizontal: 14, paddingVertical: 10 },
});
