import { DisclosureIcon } from "./DisclosureIcon";
import { ListRow } from "./ListRow";
import { SpringPressable } from "./SpringPressable";

/** A ListRow that opens something. */
export const LinkRow = ({ onPress, ...rowProps }) => (
	<SpringPressable
		aria-label={[rowProps.title, rowProps.description].filter(Boolean).join(", ")}
		onPress={onPress}
	>
		<ListRow {...rowProps}>
			<DisclosureIcon />
		</ListRow>
	</SpringPressable>
);
