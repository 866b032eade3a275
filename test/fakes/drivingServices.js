export const createFakeDrivingServices = () => ({
	clock: { getTimeMs: () => performance.now() },
	haptics: { playEffect: jest.fn() },
	beeper: { loadTones: jest.fn(() => jest.fn()), start: jest.fn(), stop: jest.fn() },
	signalTone: { acquire: jest.fn(() => jest.fn()), play: jest.fn() },
	keyboard: null,
});
