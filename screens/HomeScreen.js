import { ScreenLayout } from "../components/ScreenLayout";

export const HomeScreen = () => <ScreenLayout title="ParkMentor" />;
