import { ScreenLayout } from "../components/ScreenLayout";

export const ToyCarScreen = () => <ScreenLayout title="ParkMentor" />;
