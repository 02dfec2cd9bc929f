export { MemberFigure } from './MemberFigure';
export { PlansScreen } from './PlansScreen';
