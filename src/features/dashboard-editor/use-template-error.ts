import type { Template } from '@/domain/dashboards/templates';
import { TRACKER_LIMIT_MESSAGE } from '@/domain/trackers/tracker';
import { useAppSelector } from '@/store/store-hooks';
import { selectCanApplyTemplate } from '@/store/template-thunks';

/** The reason why `template` cannot be used, or null. */
export function useTemplateError(template: Template): string | null {
  const canApply = useAppSelector((state) => selectCanApplyTemplate(state, template));
  return canApply ? null : `${template.name} needs a new tracker. ${TRACKER_LIMIT_MESSAGE}`;
}
