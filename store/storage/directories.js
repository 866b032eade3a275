/** Every directory that the app writes, relative to the documents directory. */
export const DIRECTORIES = { attempts: "attempts", cuePhotos: "cues", quarantine: "quarantine" };

/** Returns the path that keeps the unreadable record `name`. */
export const getQuarantinePath = (name) => `${DIRECTORIES.quarantine}/${Date.now()}-${name}`;
