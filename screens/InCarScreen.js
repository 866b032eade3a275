import { ScreenLayout } from "../components/ScreenLayout";

export const InCarScreen = () => <ScreenLayout title="ParkMentor" />;
