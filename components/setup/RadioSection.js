import { Section } from "../Section";
import { TileGrid } from "../TileGrid";

/** A titled radio group of cards. */
export const RadioSection = ({ title, columnCount = 1, children }) => (
	<Section title={title}>
		<TileGrid role="radiogroup" aria-label={title} columnCount={columnCount}>
			{children}
		</TileGrid>
	</Section>
);
