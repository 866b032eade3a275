const STORAGE_KEY = "dev:ratingRequests";

/** Appends the time of each request to a JSON array in localStorage, which survives a reload. */
export const createRecordingRatingPrompt = () => ({
	request: async () => {
		const requestTimes = JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? [];
		localStorage.setItem(STORAGE_KEY, JSON.stringify([...requestTimes, new Date().toISOString()]));
		console.info("RatingPrompt.request()");
	},
});
