import { createAction } from "@reduxjs/toolkit";

/** The payload is the attempt's summary. */
export const attemptFinished = createAction("attemptFinished");
export const dataErased = createAction("dataErased");
