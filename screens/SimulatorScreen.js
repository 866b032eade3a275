import { ScreenLayout } from "../components/ScreenLayout";

export const SimulatorScreen = () => <ScreenLayout title="ParkMentor" />;
