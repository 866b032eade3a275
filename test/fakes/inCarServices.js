import { createFakeSpeech } from "./speech";

export const createFakeInCarServices = () => ({ speech: createFakeSpeech() });
