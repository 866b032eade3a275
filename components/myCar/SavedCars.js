import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectActiveCar, selectSavedCars } from "../../store/selectors";
import { LinkRow } from "../LinkRow";
import { SeatRow } from "../mySeat/SeatRow";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { ActiveCarCard } from "./ActiveCarCard";
import { CarListItem } from "./CarListItem";

/** My Car while the search is empty: the active car, the seat and the other saved cars. */
export const SavedCars = ({ onSelectCar, onAddCustomCar }) => {
	const { t } = useTranslation();
	const activeCar = useSelector(selectActiveCar);
	const otherCars = useSelector(selectSavedCars).filter(({ id }) => id !== activeCar.id);

	return (
		<>
			<ActiveCarCard car={activeCar} onEdit={() => onSelectCar(activeCar)} />
			<RowGroup>
				<LinkRow
					icon="resize-outline"
					title={t("myCar.addCustom")}
					description={t("myCar.addCustomDescription")}
					onPress={onAddCustomCar}
				/>
				<SeatRow />
			</RowGroup>
			{otherCars.length > 0 && (
				<Section title={t("myCar.otherCars")}>
					{otherCars.map((car) => (
						<CarListItem key={car.id} car={car} onSelect={onSelectCar} />
					))}
				</Section>
			)}
		</>
	);
};
