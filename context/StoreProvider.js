import { configureStore } from "@reduxjs/toolkit";
import { useState } from "react";
import { Provider } from "react-redux";
import { profileSlice } from "../store/profileSlice";

export const StoreProvider = ({ children }) => {
	const [store] = useState(() => configureStore({ reducer: { profile: profileSlice.reducer } }));

	return <Provider store={store}>{children}</Provider>;
};
