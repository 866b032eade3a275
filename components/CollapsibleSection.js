import { useState } from "react";
import { LinkRow } from "./LinkRow";
import { RowGroup } from "./RowGroup";

/** A row in a panel of its own that shows and hides `children` below the panel. */
export const CollapsibleSection = ({ children, ...rowProps }) => {
	const [isExpanded, setIsExpanded] = useState(false);

	return (
		<>
			<RowGroup>
				<LinkRow {...rowProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
			</RowGroup>
			{isExpanded && children}
		</>
	);
};
