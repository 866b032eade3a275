import { FlatList } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../theme/metrics";
import { useColumnStyle } from "./ContentColumn";

/** A FlatList in the centered column that ends clear of the home bar. */
export const ColumnList = ({ contentContainerStyle, ...listProps }) => {
	const columnStyle = useColumnStyle();
	const paddingBottom = useSafeAreaInsets().bottom + GUTTER;

	return (
		<FlatList
			contentContainerStyle={[columnStyle, { paddingBottom }, contentContainerStyle]}
			{...listProps}
		/>
	);
};
