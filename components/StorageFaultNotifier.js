import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useSnackbar } from "../context/SnackbarContext";
import { selectIsUpdateRequired, selectStorageFault } from "../store/selectors";
import { storageFaultShown } from "../store/sessionSlice";
import { UpdateRequiredDialog } from "./UpdateRequiredDialog";

/** Shows storage faults as snackbars and read-only storage as a dialog, whichever screen is open. */
export const StorageFaultNotifier = () => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const showSnackbar = useSnackbar();
	const faultType = useSelector(selectStorageFault);
	const isUpdateRequired = useSelector(selectIsUpdateRequired);

	useEffect(() => {
		if (!faultType) return;
		showSnackbar(t(`storageFault.${faultType}`), "error");
		dispatch(storageFaultShown());
	}, [dispatch, faultType, showSnackbar, t]);

	return isUpdateRequired && <UpdateRequiredDialog />;
};
