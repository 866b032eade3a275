import { Icon } from "./Icon";

/** The trailing mark of a row that opens something. */
export const DisclosureIcon = () => <Icon name="chevron-forward" size={18} color="secondaryText" />;
