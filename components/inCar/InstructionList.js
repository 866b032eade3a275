import { ListRow } from "../ListRow";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";

/** A titled group of `rows`, each the props of a ListRow. */
export const InstructionList = ({ title, rows }) => (
	<Section title={title}>
		<RowGroup>
			{rows.map((row, index) => (
				<ListRow key={index} {...row} />
			))}
		</RowGroup>
	</Section>
);
