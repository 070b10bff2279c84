import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeData, StoredPhoto } from '../fake-server/data';
import { buildAccount, buildPhoto, getOwnerFields } from '../fake-server/records';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export const OWNER = buildAccount();

/** Opens Edit on "Photo 1", an own photo with `overrides`, and waits for the form. */
export async function renderEditScreen(
  overrides: Partial<StoredPhoto> = {},
  data: Partial<FakeData> = {},
) {
  const photo = { ...buildPhoto(1, getOwnerFields(OWNER)), ...overrides };
  const app = await renderApp({
    route: { name: 'EditPhoto', params: { accountId: OWNER.id, photoId: photo.id } },
    data: { accounts: [OWNER], photos: [photo], ...data },
  });
  await screen.findByLabelText('Title');
  const listEdits = () => app.server.listRequests('patch', '/photos/{id}').map(({ body }) => body);
  return { ...app, photo, listEdits };
}

export async function changeField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function saveChanges(): Promise<void> {
  await pressButton('Save changes');
  await screen.findByText(/^Changes saved/);
}
