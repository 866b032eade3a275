import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { IconTile } from "./IconTile";
import { SpringPressable } from "./SpringPressable";

export const IconButton = ({ icon, label, tone = "neutral", size = MIN_TOUCH_SIZE, ...props }) => (
	<SpringPressable aria-label={label} {...props}>
		<IconTile icon={icon} tone={tone} size={size} />
	</SpringPressable>
);
