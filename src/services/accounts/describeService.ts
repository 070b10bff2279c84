import type { Service } from '../../types/api';

/** Summarises what the user can do with `service`: "Browse, search, upload and edit". */
export function describeService({ capabilities }: Service): string {
  const actions = [
    capabilities.search && 'search',
    capabilities.upload && 'upload',
    capabilities.edit && 'edit',
  ].filter((action) => typeof action === 'string');
  const lastAction = actions.pop();
  return lastAction
    ? `${['Browse', ...actions].join(', ')} and ${lastAction}`
    : 'Browse your own photos';
}
