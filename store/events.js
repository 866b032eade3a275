import { createAction } from "@reduxjs/toolkit";

/** The payload is the attempt's summary. */
export const attemptFinished = createAction("attemptFinished");
export const dataErased = createAction("dataErased");
/** Some files may be deleted, so whatever was derived from the files is invalid. */
export const eraseFailed = createAction("eraseFailed");
