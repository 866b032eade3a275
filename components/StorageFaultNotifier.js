import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useSnackbar } from "../context/SnackbarContext";
import { selectStorageFault } from "../store/selectors";
import { storageFaultShown } from "../store/sessionSlice";

/** Shows each storage fault as an error snackbar, whichever screen is open. */
export const StorageFaultNotifier = () => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const showSnackbar = useSnackbar();
	const faultType = useSelector(selectStorageFault);

	useEffect(() => {
		if (!faultType) return;
		showSnackbar(t(`storageFault.${faultType}`), "error");
		dispatch(storageFaultShown());
	}, [dispatch, faultType, showSnackbar, t]);

	return null;
};
