import { storageFaultOccurred } from "./sessionSlice";

/**
 * Returns a thunk creator for `operation(argument, { dispatch, getState, ...extra })`. Operations
 * run one at a time, so each sees the files and the state that the previous one left. The thunk
 * resolves to true, or reports `faultType` and resolves to false when the operation throws.
 */
export const createStorageThunk =
	(faultType, operation) => (argument) => (dispatch, getState, extra) =>
		extra.enqueueOperation(async () => {
			try {
				await operation(argument, { dispatch, getState, ...extra });
				return true;
			} catch {
				dispatch(storageFaultOccurred(faultType));
				return false;
			}
		});
