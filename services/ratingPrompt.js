import { isAvailableAsync, requestReview } from "expo-store-review";

export const createRatingPrompt = () => ({
	/** Shows the store's in-app review sheet. It never rejects. */
	request: async () => {
		try {
			if (await isAvailableAsync()) await requestReview();
		} catch {
			// The store decides whether the sheet appears, and a refusal needs no handling.
		}
	},
});
