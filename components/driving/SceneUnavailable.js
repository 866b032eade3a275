import { useTranslation } from "react-i18next";
import { ErrorPage } from "../ErrorPage";

/** Replaces a scene whose GL context could not be created. */
export const SceneUnavailable = ({ onRetry }) => {
	const { t } = useTranslation();

	return (
		<ErrorPage
			icon="cube-outline"
			title={t("scene.unavailableTitle")}
			message={t("scene.unavailableMessage")}
			actionLabel={t("common.retry")}
			onAction={onRetry}
		/>
	);
};
