import { ScreenLayout } from "../components/ScreenLayout";

export const MyCarScreen = () => <ScreenLayout title="ParkMentor" />;
