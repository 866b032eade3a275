import { ScreenLayout } from "../components/ScreenLayout";

export const CreditsScreen = () => <ScreenLayout title="ParkMentor" />;
