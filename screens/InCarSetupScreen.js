import { ScreenLayout } from "../components/ScreenLayout";

export const InCarSetupScreen = () => <ScreenLayout title="ParkMentor" />;
