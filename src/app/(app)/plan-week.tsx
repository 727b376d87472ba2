export { PlanWeekScreen as default } from '@/features/planner/plan-week-screen';
