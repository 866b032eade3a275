export const createFakeDrivingServices = () => ({
	clock: { getTimeMs: () => performance.now() },
	haptics: { playEffect: jest.fn() },
	beeper: { loadTones: jest.fn(() => jest.fn()), start: jest.fn(), stop: jest.fn() },
	keyboard: null,
});
