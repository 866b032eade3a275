import { useTranslation } from "react-i18next";
import { ErrorPage } from "./ErrorPage";

export const ErrorFallback = ({ onReset }) => {
	const { t } = useTranslation();

	return (
		<ErrorPage
			icon="construct-outline"
			title={t("errorBoundary.title")}
			message={t("errorBoundary.message")}
			actionLabel={t("errorBoundary.action")}
			onAction={onReset}
		/>
	);
};
