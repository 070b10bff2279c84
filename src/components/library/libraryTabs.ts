import type { Capabilities, Service } from '../../types/api';
import type { CategoryTab } from '../ui/CategoryTabs';

export type LibraryTab = Capabilities['tabs'][number];

const TABS: CategoryTab<LibraryTab>[] = [
  { key: 'photos', label: 'Photos', icon: 'images-outline', selectedIcon: 'images' },
  { key: 'albums', label: 'Albums', icon: 'albums-outline', selectedIcon: 'albums' },
  { key: 'favourites', label: 'Favourites', icon: 'heart-outline', selectedIcon: 'heart' },
  { key: 'contacts', label: 'Contacts', icon: 'person-outline', selectedIcon: 'person' },
  { key: 'groups', label: 'Groups', icon: 'people-outline', selectedIcon: 'people' },
];

export function listTabs(service: Service | null): CategoryTab<LibraryTab>[] {
  return TABS.filter(({ key }) => service?.capabilities.tabs.includes(key));
}
