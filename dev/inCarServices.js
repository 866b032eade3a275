import { createSpeech } from "../services/speech";

export const createBrowserInCarServices = () => ({ speech: createSpeech() });
