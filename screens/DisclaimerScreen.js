import { ScreenLayout } from "../components/ScreenLayout";

export const DisclaimerScreen = () => <ScreenLayout title="ParkMentor" />;
