import { useCallback, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { ActionButton } from "../components/ActionButton";
import { ColumnList } from "../components/ColumnList";
import { CarForm } from "../components/myCar/CarForm";
import { CarListItem } from "../components/myCar/CarListItem";
import { CarSearchField } from "../components/myCar/CarSearchField";
import { CarSearchSummary } from "../components/myCar/CarSearchSummary";
import { SavedCars } from "../components/myCar/SavedCars";
import { useCarSearch } from "../components/myCar/useCarSearch";
import { ScreenLayout } from "../components/ScreenLayout";
import { useServices } from "../context/ServicesContext";
import { carDeleted, carSaved } from "../store/profileSlice";
import { selectSavedCars } from "../store/selectors";
import { GUTTER, ITEM_GAP } from "../theme/metrics";
import { createCustomCarDraft } from "../catalog/cars";
import { getRegionalMarket } from "../catalog/markets";

export const MyCarScreen = () => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const { ids } = useServices();
	const savedCars = useSelector(selectSavedCars);
	const [saveCount, setSaveCount] = useState(0);
	const [query, setQuery] = useState("");
	const [editedCar, setEditedCar] = useState(null);
	const deferredQuery = useDeferredValue(query.trim());
	const { results, prepareSearch } = useCarSearch(deferredQuery);
	// A search result that the user has saved opens with their corrections.
	const savedCar = savedCars.find(({ id }) => id === editedCar?.id);

	const openForm = useCallback((car) => {
		Keyboard.dismiss();
		setEditedCar(car);
	}, []);

	const handleAddCustomCar = () => openForm(createCustomCarDraft(ids.createId()));

	const handleSave = (car) => {
		dispatch(carSaved(car));
		setEditedCar(null);
		setQuery("");
		setSaveCount(saveCount + 1);
		AccessibilityInfo.announceForAccessibility(t("myCar.saved"));
	};

	const handleDelete = () => {
		dispatch(carDeleted(editedCar.id));
		setEditedCar(null);
	};

	const header = (
		<View style={styles.header}>
			<CarSearchField query={query} onChange={setQuery} onFocus={prepareSearch} />
			{deferredQuery === "" ? (
				<SavedCars onSelectCar={openForm} onAddCustomCar={handleAddCustomCar} />
			) : (
				<CarSearchSummary results={results} onAddCustomCar={handleAddCustomCar} />
			)}
		</View>
	);

	return (
		<ScreenLayout title={t("home.myCar")} subtitle={t("myCar.subtitle")} isScrollable={false}>
			<ColumnList
				// A save remounts the list, which returns it to the active car at the top.
				key={saveCount}
				data={results.cars}
				renderItem={({ item }) => (
					<CarListItem car={item} regionalMarket={getRegionalMarket(item)} onSelect={openForm} />
				)}
				ListHeaderComponent={header}
				ListFooterComponent={
					results.hasMatches && (
						<ActionButton
							variant="secondary"
							label={t("myCar.addCustom")}
							onPress={handleAddCustomCar}
						/>
					)
				}
				initialNumToRender={8}
				windowSize={5}
				onScrollBeginDrag={Keyboard.dismiss}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.list}
			/>
			{editedCar && (
				<CarForm
					car={savedCar ?? editedCar}
					onSave={handleSave}
					onDelete={savedCar && handleDelete}
					onClose={() => setEditedCar(null)}
				/>
			)}
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	list: { gap: ITEM_GAP, paddingTop: GUTTER },
	header: { gap: GUTTER },
});
