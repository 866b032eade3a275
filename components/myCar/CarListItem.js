import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCarDescription } from "./useCarDescription";
import { useCarName } from "../../hooks/useCarName";
import { DisclosureIcon } from "../DisclosureIcon";
import { ListRow } from "../ListRow";
import { Panel } from "../Panel";

/** `regionalMarket` names where this version of the model is sold. */
export const CarListItem = memo(function CarListItem({ car, regionalMarket, onSelect }) {
	const { t } = useTranslation();
	const carName = useCarName(car);
	const { generation, size } = useCarDescription(car);
	const version = regionalMarket && t(`myCar.version.${regionalMarket}`);
	const descriptionLines = [generation, version, size].filter(Boolean);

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
