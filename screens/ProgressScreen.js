import { ScreenLayout } from "../components/ScreenLayout";

export const ProgressScreen = () => <ScreenLayout title="ParkMentor" />;
