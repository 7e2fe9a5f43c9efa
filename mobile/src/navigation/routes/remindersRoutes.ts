import { RemindersScreen } from '../../screens/reminders/RemindersScreen';

export const remindersRoutes = { Reminders: RemindersScreen };
