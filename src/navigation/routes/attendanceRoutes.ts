import { CheckInScreen } from '@/screens/team/CheckInScreen';

export const checkInTab = { CheckIn: CheckInScreen };
