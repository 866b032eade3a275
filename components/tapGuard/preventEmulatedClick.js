/** A browser follows a touch with a click, which would hit whatever is under the finger by then. */
export const preventEmulatedClick = (touchEndEvent) => {
	if (touchEndEvent.cancelable) touchEndEvent.preventDefault();
};
