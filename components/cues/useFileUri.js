import { useCallback } from "react";
import { useServices } from "../../context/ServicesContext";
import { useAsyncValue } from "../../hooks/useAsyncValue";

/** Returns the absolute URI of `path` in the file store, or null until it is resolved. */
export const useFileUri = (path) => {
	const { fileStore } = useServices();
	const resolveUri = useCallback(() => fileStore.resolveUri(path), [fileStore, path]);
	return useAsyncValue(resolveUri).value;
};
