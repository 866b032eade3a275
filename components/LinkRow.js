import { DisclosureIcon } from "./DisclosureIcon";
import { ListRow } from "./ListRow";
import { SpringPressable } from "./SpringPressable";

/** A ListRow that opens something. `isExpanded` is set only if that is below the row. */
export const LinkRow = ({ isExpanded, onPress, ...rowProps }) => (
	<SpringPressable
		aria-label={[rowProps.title, rowProps.description].filter(Boolean).join(", ")}
		aria-expanded={isExpanded}
		onPress={onPress}
	>
		<ListRow {...rowProps}>
			<DisclosureIcon isExpanded={isExpanded} />
		</ListRow>
	</SpringPressable>
);
