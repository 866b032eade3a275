import { ScreenLayout } from "../components/ScreenLayout";

export const ReviewScreen = () => <ScreenLayout title="ParkMentor" />;
