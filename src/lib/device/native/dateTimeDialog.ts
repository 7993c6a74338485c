import { Platform } from 'react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeDialog } from './IosDateTimeDialog';

export const DateTimeDialog = Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog;
