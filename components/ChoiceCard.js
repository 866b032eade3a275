import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Panel } from "./Panel";

/** One card of a radio group. `trailing` replaces the radio mark. */
export const ChoiceCard = ({ icon, title, description, isSelected, trailing, style, ...props }) => (
	<Panel
		role="radio"
		aria-checked={isSelected}
		aria-label={description ? `${title}, ${description}` : title}
		style={[styles.card, style]}
		{...props}
	>
		<ListRow icon={icon} title={title} description={description}>
			{trailing ?? (
				<Icon
					name={isSelected ? "checkmark-circle" : "ellipse-outline"}
					size={24}
					color={isSelected ? "actionText" : "controlBorder"}
				/>
			)}
		</ListRow>
	</Panel>
);

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 12, paddingVertical: 10 },
});
