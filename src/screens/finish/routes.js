import { FinishPlannerScreen } from './FinishPlannerScreen.jsx';
import { HandoverScreen } from './HandoverScreen.jsx';

export const FINISH_ROUTES = { FinishPlanner: FinishPlannerScreen, HandoverSheet: HandoverScreen };
