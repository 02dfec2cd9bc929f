export { ReviewBadge, ReviewFigure } from './ReviewFigures';
export { ReviewScreen } from './ReviewScreen';
