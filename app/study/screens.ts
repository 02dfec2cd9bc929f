export { ChosenDateInputsScreen, DateSelectionScreen } from './DateSelectionScreen';
export { GlossaryScreen } from './GlossaryScreen';
export { ChartRow, ChosenDateRow } from './RecordRows';
export { ChartScreen, ChosenDateScreen } from './RecordScreens';
export { ChartInputsScreen, ReferenceScreen } from './ReferenceScreen';
export { StudyScreen } from './StudyScreen';
