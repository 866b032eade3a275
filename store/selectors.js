export const selectProfile = (state) => state.profile;
export const selectLanguage = (state) => state.profile.language;
