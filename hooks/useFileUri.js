import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";

/** Returns the absolute URI of `path` in the file store, or null until it is resolved. */
export const useFileUri = (path) => {
	const { fileStore } = useServices();
	const [resolved, setResolved] = useState(null);

	useEffect(() => {
		let isCurrent = true;
		if (path) fileStore.resolveUri(path).then((uri) => isCurrent && setResolved({ path, uri }));
		return () => {
			isCurrent = false;
		};
	}, [fileStore, path]);

	return resolved && resolved.path === path ? resolved.uri : null;
};
