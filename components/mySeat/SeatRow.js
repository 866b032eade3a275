import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectSeat } from "../../store/selectors";
import { LinkRow } from "../LinkRow";

/** Names the side of the steering wheel and opens My seat. */
export const SeatRow = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { wheelSide } = useSelector(selectSeat);

	return (
		<LinkRow
			icon="person-outline"
			title={t("mySeat.title")}
			description={t(`mySeat.summary.${wheelSide}`)}
			onPress={() => navigation.navigate("MySeat")}
		/>
	);
};
