const searchParameters = new URLSearchParams(window.location.search);

export const getParameter = (name) => searchParameters.get(name);

export const getJsonParameter = (name) => JSON.parse(searchParameters.get(name)) ?? undefined;
