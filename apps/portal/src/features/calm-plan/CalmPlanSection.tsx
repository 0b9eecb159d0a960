export function CalmPlanSection(): null {
  return null;
}
