export const createFakeDrivingServices = () => ({
	clock: { getTimeMs: () => performance.now() },
	haptics: { playEffect: jest.fn() },
	beeper: { start: jest.fn(), stop: jest.fn() },
	keyboard: null,
});
