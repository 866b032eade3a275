import { useTranslation } from "react-i18next";

export const useCarName = (car) => {
	const { t } = useTranslation();

	return (
		`${car.make} ${car.model}`.trim() || t(car.isCustom ? "myCar.customName" : "myCar.defaultName")
	);
};
