import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { SurveyAdapters } from '.';

export const surveyAdapters: SurveyAdapters = {
  pulse: () => void notificationAsync(NotificationFeedbackType.Success),
};
