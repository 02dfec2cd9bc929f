export { ConsoleScreen } from './ConsoleScreen';
export { WaitingBadge, WaitingFigure } from './WaitingFigures';
