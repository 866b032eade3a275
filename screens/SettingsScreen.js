import { ScreenLayout } from "../components/ScreenLayout";

export const SettingsScreen = () => <ScreenLayout title="ParkMentor" />;
