import { ScreenLayout } from "../components/ScreenLayout";

export const ScenarioSetupScreen = () => <ScreenLayout title="ParkMentor" />;
