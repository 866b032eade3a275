import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ITEM_GAP } from "../../theme/metrics";
import { IconButton } from "../IconButton";
import { TextField } from "../TextField";

const MAX_QUERY_LENGTH = 60;

export const CarSearchField = ({ query, onChange, onFocus }) => {
	const { t } = useTranslation();

	return (
		<View style={styles.row}>
			<TextField
				role="searchbox"
				label={t("myCar.search")}
				placeholder={t("myCar.searchPlaceholder")}
				value={query}
				maxLength={MAX_QUERY_LENGTH}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				onFocus={onFocus}
				onChangeText={onChange}
				style={styles.field}
			/>
			{query !== "" && (
				<IconButton
					icon="close"
					tone="action"
					size={48}
					label={t("myCar.clearSearch")}
					onPress={() => onChange("")}
				/>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "flex-end", gap: ITEM_GAP },
	field: { flex: 1 },
});
