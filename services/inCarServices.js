import { createSpeech } from "./speech";

export const createInCarServices = () => ({ speech: createSpeech() });
