export const AUTOMATION_VIEWS = ['rules', 'scenes', 'schedules'] as const;

export function getAutomationsHref(view: (typeof AUTOMATION_VIEWS)[number]): string {
  return `/automations?view=${view}`;
}

export function getRuleHref(ruleId: string, page?: 'runs'): string {
  const ruleHref = `/rules/${encodeURIComponent(ruleId)}`;
  return page === undefined ? ruleHref : `${ruleHref}/${page}`;
}
