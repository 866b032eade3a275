import { Icon } from "./Icon";

const ICONS_BY_EXPANSION = { true: "chevron-up", false: "chevron-down" };

/** The trailing mark of a row that opens something: elsewhere, or with `isExpanded` below itself. */
export const DisclosureIcon = ({ isExpanded }) => (
	<Icon
		name={ICONS_BY_EXPANSION[isExpanded] ?? "chevron-forward"}
		size={18}
		color="secondaryText"
	/>
);
