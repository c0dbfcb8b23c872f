import { QuiltPlanScreen } from './QuiltPlanScreen.jsx';

export const PLAN_ROUTES = { QuiltPlan: QuiltPlanScreen };
